import type { Entries, Outcome, ToolModel, Unit } from '@billetwise/core';
import { toast } from 'sonner-native';
import type { Opened } from '@/lib/store';
import type { DraftStorage } from './draft-storage';
import { go, push } from './navigation';
import { toolOfType } from './tools';
import { Worksheet, type Draft } from './worksheet';

const UNDO_MS = 8000;

/** Every tool's calculation in progress, and the ways in which one tool hands work to another. */
export class Drafts {
  private readonly sheets = new Map<string, Worksheet>();
  private readonly loans = new Map<string, Worksheet>();
  private defaultUnit: Unit = 'mm';

  constructor(readonly storage: DraftStorage) {}

  of<I extends Entries, O extends Outcome>(model: ToolModel<I, O>): Worksheet<I, O> {
    const known = this.sheets.get(model.type);
    if (known) return known as Worksheet<I, O>;
    const stored = this.storage.read(model);
    const sheet = new Worksheet(model, stored && holdsWork(stored) ? stored : this.blank(model, stored?.inputs));
    sheet.subscribe((state, before) => {
      if (state.inputs !== before.inputs || state.opened !== before.opened) this.storage.write(model, state);
    });
    this.sheets.set(model.type, sheet);
    return sheet;
  }

  /** Shows a tool with these inputs: those of a saved calculation if `opened` is given. */
  open<I extends Entries>(model: ToolModel<I>, inputs: I, opened?: Opened): void {
    this.replace(model, { inputs, opened, unsaved: !opened });
    const tool = toolOfType(model.type);
    if (tool) go(tool.id);
  }

  startNew(model: ToolModel): void {
    this.replace(model, this.blank(model, this.of(model).getState().inputs));
  }

  /** Shows a tool on inputs that belong to another, which hears of every change. The tool's own draft is untouched. */
  lend<I extends Entries>(model: ToolModel<I>, inputs: I, lender: string, onChange: (inputs: I) => void): void {
    const sheet = new Worksheet(model, { inputs, unsaved: false });
    sheet.subscribe((state, before) => {
      if (state.inputs !== before.inputs) onChange(sheet.getState().inputs);
    });
    this.loans.set(model.type, sheet);
    push('Linked', { type: model.type, lender });
  }

  loanOf(type: string): Worksheet | undefined {
    return this.loans.get(type);
  }

  setDefaultUnit(unit: Unit): void {
    if (unit === this.defaultUnit) return;
    this.defaultUnit = unit;
    for (const sheet of this.sheets.values()) {
      const draft = sheet.getState();
      if (!holdsWork(draft)) sheet.replace(this.blank(sheet.model, draft.inputs));
    }
  }

  private blank<I extends Entries>(model: ToolModel<I>, previous?: I): Draft<I> {
    const fresh = model.blank(this.defaultUnit);
    return { inputs: (previous && model.carryOver?.(fresh, previous)) ?? fresh, unsaved: false };
  }

  private replace<I extends Entries>(model: ToolModel<I>, draft: Draft<I>): void {
    const sheet = this.of(model);
    const before = sheet.getState();
    sheet.replace(draft);
    if (!before.unsaved || JSON.stringify(before.inputs) === JSON.stringify(draft.inputs)) return;
    const undo = (): void => {
      sheet.replace(before);
      toast.dismiss('undo');
    };
    toast('Your unsaved draft was replaced', {
      id: 'undo',
      duration: UNDO_MS,
      action: { label: 'Undo', onClick: undo },
    });
  }
}

function holdsWork({ opened, unsaved }: Draft<unknown>): boolean {
  return unsaved || opened !== undefined;
}
