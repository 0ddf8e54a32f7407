import type { Entries, Outcome, Summary, ToolModel } from '@billetwise/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Opened } from '@/lib/store';

/** Slow work waits for a gap in the typing. */
const TYPING_PAUSE_MS = 120;

export interface Draft<I> {
  inputs: I;
  /** The saved calculation that these inputs came from. */
  opened?: Opened;
  /** Whether they hold anything that no saved calculation has. */
  unsaved: boolean;
}

export interface WorksheetState<I extends Entries = Entries, O extends Outcome = Outcome> extends Draft<I> {
  outcome: O;
  focusedField?: string;
  /** The outcome has no figures, because the inputs are not what a field on the screen says. */
  withheld?: boolean;
  /** Rises each time that other work replaces the inputs whole. */
  generation: number;
}

/**
 * One calculation in progress. Each field and figure subscribes to its own part of the store, so a keystroke
 * evaluates the model once and redraws only what changed.
 */
export class Worksheet<I extends Entries = Entries, O extends Outcome = Outcome> {
  readonly model: ToolModel<I, O>;
  private readonly store: StoreApi<WorksheetState>;
  private readonly unsettled = new Map<string, string | undefined>();
  private nextStep?: ReturnType<typeof setTimeout>;

  constructor(model: ToolModel<I, O>, draft: Draft<I>) {
    this.model = model;
    this.store = createStore<WorksheetState>(() => ({ ...draft, outcome: this.evaluate(draft.inputs), generation: 0 }));
  }

  readonly getState = (): WorksheetState<I, O> => this.store.getState() as WorksheetState<I, O>;
  readonly subscribe = (listener: (state: WorksheetState, before: WorksheetState) => void): (() => void) =>
    this.store.subscribe(listener);

  update(change: (inputs: I) => I): void {
    const before = this.getState().inputs;
    const inputs = change(before);
    if (inputs !== before) this.store.setState({ inputs, outcome: this.evaluate(inputs), unsaved: true });
  }

  replace({ inputs, opened, unsaved }: Draft<I>): void {
    const generation = this.getState().generation + 1;
    this.unsettled.clear();
    this.store.setState({ inputs, opened, unsaved, outcome: this.evaluate(inputs), generation }, true);
  }

  markSaved(opened: Opened): void {
    this.store.setState({ opened, unsaved: false });
  }

  focus(focusedField: string | undefined): void {
    this.store.setState({ focusedField });
  }

  /**
   * Takes the results away while a field whose text is not among the inputs is refused or, with no `problem`, empty.
   * Gives the function that brings them back.
   */
  withhold(label: string, problem: string | undefined): () => void {
    const publish = (): void =>
      this.store.setState({ outcome: this.evaluate(this.getState().inputs), withheld: this.unsettled.size > 0 });
    this.unsettled.set(label, problem);
    publish();
    return () => {
      if (this.unsettled.delete(label)) publish();
    };
  }

  summary(): Summary | undefined {
    const { inputs, withheld } = this.getState();
    return withheld ? undefined : this.model.summarise(inputs, this.model.evaluate(inputs));
  }

  private withoutResults(outcome: O): O {
    const problems = { ...outcome.problems };
    const needed: string[] = [];
    for (const [label, problem] of this.unsettled) {
      if (problem) problems[label] = problem;
      else needed.push(label);
    }
    return { ...outcome, problems, needed, warnings: [], figures: [] };
  }

  private evaluate(inputs: I): O {
    if (this.unsettled.size > 0) return this.withoutResults(this.model.evaluate(inputs));
    const steps = this.model.evaluateInSteps?.(inputs);
    if (!steps) return this.model.evaluate(inputs);
    clearTimeout(this.nextStep);
    const advance = (): void => {
      const step = steps.next();
      if (step.done) this.store.setState({ outcome: step.value });
      else this.nextStep = setTimeout(advance);
    };
    const first = steps.next();
    if (!first.done) this.nextStep = setTimeout(advance, TYPING_PAUSE_MS);
    return first.value;
  }
}
