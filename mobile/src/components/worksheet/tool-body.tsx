import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ScrollBody } from '@/components/patterns/scroll-body';
import { useTextWidth } from '@/hooks/use-text-width';

/** An upright tablet has no open drawer, and so more room than the narrowest window that has one. */
const TWO_COLUMNS_FROM = 720;
/** Two fields, or a field and its controls, fit side by side in this. */
const INPUTS_WIDTH = 312;
const RESULTS_WIDTH = 226;

export function useTwoColumns(): boolean {
  return useWindowDimensions().width >= TWO_COLUMNS_FROM;
}

/** Inputs over results on a phone, and beside them where the window and the size of the text leave room. */
export function ToolBody({ inputs, results }: { inputs: ReactNode; results: ReactNode }): ReactNode {
  const beside = useTwoColumns();
  const left = { flexGrow: 3, flexShrink: 1, flexBasis: useTextWidth(INPUTS_WIDTH) };
  const right = { flexGrow: 4, flexShrink: 1, flexBasis: useTextWidth(RESULTS_WIDTH) };
  return (
    <ScrollBody broad>
      <View className={beside ? 'flex-row flex-wrap items-start gap-3' : 'gap-3'}>
        <View className="gap-3" style={beside ? left : undefined}>
          {inputs}
        </View>
        <View className="gap-3" style={beside ? right : undefined}>
          {results}
        </View>
      </View>
    </ScrollBody>
  );
}
