import { Children, isValidElement, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useTextWidth } from '@/hooks/use-text-width';

interface Props {
  /** The narrowest that a cell may be, at the usual text size. */
  least: number;
  /** The most cells to a row. */
  most: number;
  gap?: number;
  children: ReactNode;
}

/** Cells of one width. Flexbox would stretch those of a short last row, so cells with no height fill it up. */
export function Grid({ least, most, gap = 12, children }: Props): ReactNode {
  const cells = Children.toArray(children).filter(isValidElement);
  const perRow = Math.min(most, cells.length);
  const cell: ViewStyle = {
    flexGrow: 1,
    flexBasis: useTextWidth(least),
    minWidth: `${100 / (perRow + 1)}%`,
    maxWidth: '100%',
  };
  return (
    <View className="flex-row flex-wrap" style={{ columnGap: gap, marginTop: -gap }}>
      {cells.map((child) => (
        <View key={child.key} style={[cell, { marginTop: gap }]}>
          {child}
        </View>
      ))}
      {Array.from({ length: perRow - 1 }, (_, place) => (
        <View key={place} style={cell} />
      ))}
    </View>
  );
}
