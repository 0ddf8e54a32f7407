import { calculatorModel, pointListText, POINTS_FIELD, setPointList, SHAPES } from '@billetwise/core';
import type { ReactNode } from 'react';
import { Field } from '@/components/patterns/field';
import { useWatch, useWorksheet } from '@/hooks/use-worksheet';

function PointList(): ReactNode {
  const sheet = useWorksheet(calculatorModel);
  const [text, problem, unit] = useWatch(
    sheet,
    ({ inputs, outcome }) => [pointListText(inputs), outcome.problems[POINTS_FIELD], inputs.unit] as const,
  );
  return (
    <Field
      mono
      multiline
      label="Points"
      autoCapitalize="none"
      placeholder={'0, 0\n40, 0\n40, 10\n0, 25'}
      hint={`One x, y to a line, in ${unit}, or paste two columns from a spreadsheet. The word “hole” on a line starts a hole.`}
      value={text}
      error={problem}
      onChangeText={(typed) => sheet.update((inputs) => setPointList(inputs, typed))}
    />
  );
}

/** What a drawn shape has in place of sizes. */
export function CustomOutline(): ReactNode {
  const drawn = useWatch(useWorksheet(calculatorModel), ({ inputs }) => SHAPES[inputs.shape].drawn);
  return drawn ? <PointList /> : null;
}
