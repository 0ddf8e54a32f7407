import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Star from 'lucide-react-native/icons/star';
import { memo, useCallback, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import { SearchedList } from '@/components/patterns/searched-list';
import { IconButton } from '@/components/ui/icon-button';
import type { Opened, SavedCalculation } from '@/lib/store';
import { colors } from '@/lib/theme';
import { useCalculationStore } from '@/providers/records';
import { report } from './report';
import { SavedRow } from './saved-row';

const keyOf = ({ id }: SavedCalculation): string => id;

interface ItemProps {
  calculation: SavedCalculation;
  onMore: (opened: Opened | undefined) => void;
}

const Item = memo(function Item({ calculation, onMore }: ItemProps): ReactNode {
  const { id, name, favourite } = calculation;
  const calculations = useCalculationStore();

  function toggleStar(): void {
    const opened = calculations.open(id);
    if (opened) void report(calculations.update(opened, { favourite: !favourite }));
  }

  const actions = (
    <>
      <Pressable
        role="checkbox"
        aria-checked={favourite}
        aria-label={`Favourite: ${name}`}
        onPress={toggleStar}
        className="h-11 w-11 items-center justify-center rounded-control active:bg-pressed"
      >
        <Star
          size={20}
          strokeWidth={1.75}
          color={favourite ? colors.brass : colors.quiet}
          fill={favourite ? colors.brass : 'none'}
        />
      </Pressable>
      <IconButton
        label={`More: ${name}`}
        icon={EllipsisVertical}
        tone="quiet"
        onPress={() => onMore(calculations.open(id))}
      />
    </>
  );
  return <SavedRow calculation={calculation} actions={actions} />;
});

interface Props extends Pick<ItemProps, 'onMore'> {
  calculations: readonly SavedCalculation[];
  /** The search and the filters. When they change, the list goes back to its top. */
  question: string;
}

export const SavedList = memo(function SavedList({ calculations, question, onMore }: Props): ReactNode {
  const renderItem = useCallback(
    ({ item }: { item: SavedCalculation }) => <Item calculation={item} onMore={onMore} />,
    [onMore],
  );
  return <SearchedList query={question} data={calculations} keyExtractor={keyOf} renderItem={renderItem} />;
});
