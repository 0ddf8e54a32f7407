import type { Entries, ToolLink, ToolModel } from '@billetwise/core';
import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { Columns } from '@/components/patterns/columns';
import { Sheet } from '@/components/patterns/sheet';
import { Button } from '@/components/ui/button';
import { Panel } from '@/components/ui/panel';
import { useWatch, useWorksheet } from '@/hooks/use-worksheet';
import { toolOfType } from '@/lib/tools';
import { useDrafts } from '@/providers/drafts';
import { LinkCard } from './link-card';
import { LinkPicker } from './link-picker';

type Slot = 'section' | 'setup' | 'component' | 'order';

interface Props<I extends Entries> {
  title: string;
  /** Where this worksheet's inputs keep the link. */
  slot: Slot;
  model: ToolModel<I>;
  /** What a new one starts with, where this worksheet already knows some of it. */
  prefill?: (blank: I) => I;
}

/** Another tool's calculation inside this one: chosen, made on the spot, or opened on that tool's own screen. */
export function LinkPanel<I extends Entries>({ title, slot, model, prefill }: Props<I>): ReactNode {
  const sheet = useWorksheet<Entries & Partial<Record<Slot, ToolLink<I>>>>();
  const drafts = useDrafts();
  const link = useWatch(sheet, ({ inputs }) => inputs[slot]);
  const [picking, setPicking] = useState(false);
  const noun = title.toLowerCase();

  function setLink(next: ToolLink<I> | undefined): void {
    setPicking(false);
    sheet.update((inputs) => ({ ...inputs, [slot]: next }));
  }

  function open({ inputs, saved }: ToolLink<I>): void {
    setPicking(false);
    drafts.lend(model, inputs, toolOfType(sheet.model.type)?.title ?? '', (changed) =>
      setLink({ inputs: changed, saved }),
    );
  }

  function openNew(): void {
    const blank = model.blank(sheet.getState().inputs.unit);
    open({ inputs: prefill?.(blank) ?? blank });
  }

  const pick = (): void => setPicking(true);
  return (
    <Panel
      flush={!!link}
      title={title}
      action={
        link && (
          <Button
            label="Change"
            aria-label={`Change ${noun}`}
            variant="ghost"
            className="-my-1.5 -mr-2"
            onPress={pick}
          />
        )
      }
    >
      {link ? (
        <LinkCard model={model} link={link} onOpen={() => open(link)} onRenew={setLink} />
      ) : (
        <Columns>
          <Button label="Choose" aria-label={`Choose ${noun}`} icon={Link} onPress={pick} />
          <Button label="New" aria-label={`New ${noun}`} icon={Plus} onPress={openNew} />
        </Columns>
      )}
      <Sheet tall open={picking} title={title} onClose={() => setPicking(false)}>
        <LinkPicker model={model} noun={noun} isLinked={!!link} onPick={setLink} onNew={openNew} />
      </Sheet>
    </Panel>
  );
}
