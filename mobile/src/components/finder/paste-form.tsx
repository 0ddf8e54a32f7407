import { readPaste, type PastedReading } from '@billetwise/core';
import { getStringAsync } from 'expo-clipboard';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { toast } from 'sonner-native';
import { Columns } from '@/components/patterns/columns';
import { Field } from '@/components/patterns/field';
import { Notice } from '@/components/patterns/notice';
import { Button } from '@/components/ui/button';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { ReadingChoices } from './reading-choices';

const MOST_SKIPPED_LINES = 6;

function Understood({ reading: { rows, heat } }: { reading: PastedReading }): ReactNode {
  return (
    <View role="group" aria-label="Understood" className="gap-1">
      <Text variant="label">Understood, in %</Text>
      <View className="flex-row flex-wrap gap-1.5">
        {rows.slice(0, 100).map(({ element, text }, index) => (
          <Tag key={index} label={`${element} ${text}`} tone="ink" />
        ))}
        {heat ? <Tag label={`Heat ${heat}`} tone="action" /> : null}
      </View>
    </View>
  );
}

/** Every skipped value shows. Skipped lines are mostly titles, so the first few do. */
function Skipped({ values, lines }: { values: string[]; lines: string[] }): ReactNode {
  const more = lines.length - MOST_SKIPPED_LINES;
  if (values.length + lines.length === 0) return null;
  return (
    <View role="group" aria-label="Skipped" className="gap-1">
      <Text variant="label">Skipped</Text>
      {values.length > 0 && <Text tone="warning">{values.join('\n')}</Text>}
      {lines.length > 0 && (
        <Text variant="small">
          {lines.slice(0, MOST_SKIPPED_LINES).join('\n') + (more > 0 ? `\nand ${more} more` : '')}
        </Text>
      )}
    </View>
  );
}

export function PasteForm({ onUse }: { onUse: (reading: PastedReading) => void }): ReactNode {
  const [text, setText] = useState('');
  const [picked, setPicked] = useState<PastedReading>();
  const { readings, skipped, problem } = useMemo(() => readPaste(text), [text]);
  const chosen = readings.length === 1 ? readings[0] : readings.find((reading) => reading === picked);
  const refusal = problem ?? chosen?.problem;

  async function takeClipboard(): Promise<void> {
    const copied = await getStringAsync().catch(() => '');
    if (copied) setText(copied);
    else toast.error('No text came from the clipboard. Copy the reading, or paste it into the box.');
  }

  return (
    <>
      <Field
        multiline
        mono
        label="Reading"
        placeholder="Cu 58.2, Pb 2.9, or rows from a spreadsheet or an analyser"
        autoCapitalize="none"
        value={text}
        onChangeText={setText}
      />
      {readings.length > 1 && <ReadingChoices readings={readings} chosen={chosen} onChoose={setPicked} />}
      {chosen && <Understood reading={chosen} />}
      {refusal ? <Notice tone="error" text={refusal} /> : null}
      <Skipped values={chosen?.skipped ?? []} lines={skipped} />
      <Columns>
        <Button label="From clipboard" onPress={() => void takeClipboard()} />
        <Button label="Use" variant="primary" disabled={!chosen || !!refusal} onPress={() => chosen && onUse(chosen)} />
      </Columns>
    </>
  );
}
