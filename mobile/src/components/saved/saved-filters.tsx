import Star from 'lucide-react-native/icons/star';
import { memo, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import type { SavedCalculation } from '@/lib/store';
import { TOOLS } from '@/lib/tools';

export interface SavedFilter {
  favourites?: boolean;
  type?: string;
}

interface Props {
  calculations: readonly SavedCalculation[];
  filter: SavedFilter;
  onChange: (filter: SavedFilter) => void;
}

/** Favourites, then a chip for each tool that has saved work. */
export const SavedFilters = memo(function SavedFilters({ calculations, filter, onChange }: Props): ReactNode {
  const present = new Set(calculations.map(({ type }) => type));
  const types = TOOLS.flatMap(({ model, title }) =>
    model && (present.has(model.type) || model.type === filter.type) ? { type: model.type, title } : [],
  );
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
    >
      <View className="flex-row items-center gap-2 px-4">
        <Chip
          label="Favourites"
          chosen={!!filter.favourites}
          leading={<Icon icon={Star} size={16} tone={filter.favourites ? 'action' : 'quiet'} />}
          onPress={() => onChange({ ...filter, favourites: !filter.favourites })}
        />
        <View className="h-6 w-px bg-hairline" />
        <View role="radiogroup" aria-label="Type" className="flex-row gap-2">
          {[{ type: undefined, title: 'All types' }, ...types].map(({ type, title }) => (
            <Chip
              key={title}
              role="radio"
              label={title}
              chosen={type === filter.type}
              onPress={() => onChange({ ...filter, type })}
            />
          ))}
        </View>
      </View>
    </ScrollView>
  );
});
