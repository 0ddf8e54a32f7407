import { whatIsMissing, type Summary } from '@billetwise/core';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import { toast } from 'sonner-native';
import { Sheet } from '@/components/patterns/sheet';
import { ShareSheet } from '@/components/share/share-sheet';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { useWorksheet } from '@/hooks/use-worksheet';
import { useDrafts } from '@/providers/drafts';
import { SaveForm } from './save-form';

interface Props {
  toolTitle: string;
  /** The name of the saved calculation that is open, while it still exists. */
  savedName?: string;
}

/** New, Share and Save, the same on every tool. */
export function WorksheetActions({ toolTitle, savedName }: Props): ReactNode {
  const sheet = useWorksheet();
  const drafts = useDrafts();
  const [asked, setAsked] = useState<{ action: 'save' | 'share'; name: string; summary: Summary }>();
  const close = (): void => setAsked(undefined);

  function ask(action: 'save' | 'share'): void {
    const summary = sheet.summary();
    if (summary) setAsked({ action, summary, name: savedName ?? [...summary.subject].slice(0, 60).join('') });
    else toast.error(`Nothing to ${action} yet. ${whatIsMissing(sheet.getState().outcome)}`, { id: 'entry' });
  }

  return (
    <>
      <IconButton label="New" icon={FilePlus} onPress={() => drafts.startNew(sheet.model)} />
      <IconButton label="Share" icon={Share2} onPress={() => ask('share')} />
      <Button label="Save" variant="primary" className="ml-1" onPress={() => ask('save')} />
      {asked?.action === 'save' && (
        <Sheet open title="Save calculation" onClose={close}>
          <SaveForm
            suggestedName={asked.name}
            original={savedName ? sheet.getState().opened : undefined}
            onSaved={close}
          />
        </Sheet>
      )}
      {asked?.action === 'share' && (
        <ShareSheet open onClose={close} toolTitle={toolTitle} name={asked.name} summary={asked.summary} />
      )}
    </>
  );
}
