import * as z from 'zod';

const savedSourceSchema = z.object({ id: z.string(), name: z.string(), fingerprint: z.string() });

/** A copy of another tool's inputs, so that the numbers stay when the calculation that they came from changes or goes. */
export interface ToolLink<I> {
  inputs: I;
  /** The saved calculation that was copied, as it was then. */
  saved?: z.infer<typeof savedSourceSchema>;
}

export function linkSchema<I>(inputs: z.ZodType<I>): z.ZodType<ToolLink<I>> {
  return z.object({ inputs, saved: savedSourceSchema.optional() }) as z.ZodType<ToolLink<I>>;
}

/** A link's inputs keep their identity while the user types in the tool that holds it. */
export function evaluatesLink<I extends object, O>(evaluate: (inputs: I) => O): (link: ToolLink<I>) => O {
  const outcomes = new WeakMap<I, O>();
  return ({ inputs }) => {
    const outcome = outcomes.get(inputs) ?? evaluate(inputs);
    outcomes.set(inputs, outcome);
    return outcome;
  };
}
