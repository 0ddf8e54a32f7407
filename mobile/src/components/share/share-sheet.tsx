import type { Summary } from '@billetwise/core';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { toast } from 'sonner-native';
import { Notice } from '@/components/patterns/notice';
import { Sheet } from '@/components/patterns/sheet';
import { BrandMark } from '@/components/ui/brand-mark';
import { Button } from '@/components/ui/button';
import { Panel } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';
import { cardHeading, type Card } from '@/lib/share/card';
import { cardHtml } from '@/lib/share/card-html';
import { cardText } from '@/lib/share/card-text';
import { SHARE_PDF_LABEL, sharePdf } from '@/lib/share/share-pdf';

interface Props {
  onClose: () => void;
  toolTitle: string;
  name: string;
  summary: Summary;
}

function ShareChoices({ onClose, ...about }: Props): ReactNode {
  const [printing, setPrinting] = useState(false);
  const [error, setError] = useState('');
  const card: Card = { ...about, date: new Date() };

  async function print(): Promise<void> {
    setError('');
    setPrinting(true);
    await sharePdf(card.name, cardHtml(card)).then(onClose, () =>
      setError('The PDF could not be made. Try again, or copy the text.'),
    );
    setPrinting(false);
  }

  async function copy(): Promise<void> {
    const copied = await setStringAsync(cardText(card)).catch(() => false);
    if (!copied) return setError('The text could not be copied. Try again, or use the PDF.');
    toast.success('Copied. Paste it into a message.');
    onClose();
  }

  return (
    <>
      <Panel>
        <View className="flex-row items-center gap-3">
          <BrandMark size={40} />
          <View className="flex-1 gap-0.5">
            <Text variant="label">{cardHeading(card)}</Text>
            <Text variant="strong">{card.name}</Text>
            <Text variant="mono" tone="brass">
              {card.summary.headline}
            </Text>
          </View>
        </View>
      </Panel>
      {error ? <Notice tone="error" text={error} /> : null}
      <Button label={SHARE_PDF_LABEL} variant="primary" icon={FileText} busy={printing} onPress={print} />
      <Button label="Copy as text" icon={Copy} onPress={copy} />
    </>
  );
}

export function ShareSheet({ open, ...props }: Props & { open: boolean }): ReactNode {
  return (
    <Sheet open={open} title="Share" onClose={props.onClose}>
      <ShareChoices {...props} />
    </Sheet>
  );
}
