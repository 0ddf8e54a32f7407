import type { PastedReading } from '@billetwise/core';
import { cx } from 'class-variance-authority';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';

const FIRST_SHOWN = 5;

interface Props {
  readings: PastedReading[];
  chosen?: PastedReading;
  onChoose: (reading: PastedReading) => void;
}

/** An analyser's log ends with its newest readings, so the list starts with its end. */
export function ReadingChoices({ readings, chosen, onChoose }: Props): ReactNode {
  const [shown, setShown] = useState(FIRST_SHOWN);
  const question = `Which of these ${readings.length} readings?`;
  return (
    <View className="gap-1.5">
      <Text variant="strong">{question}</Text>
      {readings.length > shown && (
        <Button label="Show earlier readings" variant="ghost" onPress={() => setShown(shown * 4)} />
      )}
      <View role="radiogroup" aria-label={question} className="gap-1.5">
        {readings.slice(-shown).map((reading, index) => (
          <Pressable
            key={index}
            role="radio"
            aria-checked={reading === chosen}
            onPress={() => onChoose(reading)}
            className={cx(
              'min-h-11 rounded-control border px-3 py-1.5 active:bg-pressed',
              reading === chosen ? 'border-action bg-chosen' : 'border-edge',
            )}
          >
            <Text
              variant={reading === chosen ? 'strong' : 'body'}
              tone={reading === chosen ? 'action' : 'ink'}
              numberOfLines={1}
            >
              {reading.label}
            </Text>
            <Text variant="monoSmall" tone="quiet" numberOfLines={1}>
              {reading.rows.map(({ element, text }) => `${element} ${text}`).join(', ')}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
