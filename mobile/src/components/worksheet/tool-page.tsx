import { Fragment, use, type ReactNode } from 'react';
import { View } from 'react-native';
import { Page } from '@/components/patterns/page';
import { Button } from '@/components/ui/button';
import { LenderContext, useWatch, useWorksheet } from '@/hooks/use-worksheet';
import { goBack } from '@/lib/navigation';
import { toolOfType } from '@/lib/tools';
import { useCalculations } from '@/providers/records';
import { FieldIndex } from './field-index';
import { WorkingProvider } from './working-sheet';
import { WorksheetActions } from './worksheet-actions';

interface Props {
  /** Pinned under the title, so that the answer stays in sight over the keyboard. */
  readout?: ReactNode;
  children: ReactNode;
}

/** The frame of every calculating tool: its title, New, Share and Save, and the pinned result. */
export function ToolPage({ readout, children }: Props): ReactNode {
  const sheet = useWorksheet();
  const lender = use(LenderContext);
  const [generation, openedId] = useWatch(sheet, (state) => [state.generation, state.opened?.id] as const);
  const savedName = useCalculations().find(({ id }) => id === openedId)?.name;
  const title = toolOfType(sheet.model.type)?.title ?? '';
  return (
    <WorkingProvider>
      <Page
        title={title}
        subtitle={lender ? `Linked to ${lender}` : savedName}
        actions={
          lender ? (
            <Button label="Done" variant="primary" onPress={goBack} />
          ) : (
            <WorksheetActions toolTitle={title} savedName={savedName} />
          )
        }
      >
        <FieldIndex>
          {readout ? <View className="border-b border-hairline bg-panel">{readout}</View> : null}
          <Fragment key={generation}>{children}</Fragment>
        </FieldIndex>
      </Page>
    </WorkingProvider>
  );
}
