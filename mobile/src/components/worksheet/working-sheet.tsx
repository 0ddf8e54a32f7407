import { createContext, use, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Sheet } from '@/components/patterns/sheet';
import { Text } from '@/components/ui/text';
import { useWatch, useWorksheet } from '@/hooks/use-worksheet';
import { FigureHint, figureOf, FigureValue } from './figure-value';

const ShowWorkingContext = createContext<(id: string) => void>(() => undefined);

/** Opens a figure's formula, with the user's numbers in it. */
export function useShowWorking(): (id: string) => void {
  return use(ShowWorkingContext);
}

export function WorkingProvider({ children }: { children: ReactNode }): ReactNode {
  const [id, setId] = useState<string>();
  const figure = useWatch(useWorksheet(), ({ outcome }) => figureOf(outcome, id));
  return (
    <ShowWorkingContext value={setId}>
      {children}
      {figure && (
        <Sheet open title={figure.label} onClose={() => setId(undefined)}>
          <View>
            <FigureValue id={figure.id} variant="figure" tone="brass" />
            <FigureHint id={figure.id} />
          </View>
          {figure.working && (
            <View className="gap-2 rounded-panel border border-hairline bg-page p-3">
              <Text variant="label">Working</Text>
              {figure.working().map((line, step) => (
                <Text key={step} selectable variant={step === 0 ? 'body' : 'mono'}>
                  {line}
                </Text>
              ))}
            </View>
          )}
        </Sheet>
      )}
    </ShowWorkingContext>
  );
}
