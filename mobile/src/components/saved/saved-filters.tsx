import Star from 'lucide-react-native/icons/star';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { Choices } from '@/components/ui/choices';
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
    model && (present.has(model.type) || model.type === filter.type) ? { value: model.type, label: title } : [],
  );
  const favourites = (
    <View className="flex-row items-center gap-2 pr-2">
      <Chip
        label="Favourites"
        chosen={!!filter.favourites}
        leading={<Icon icon={Star} size={16} tone={filter.favourites ? 'action' : 'quiet'} />}
        onPress={() => onChange({ ...filter, favourites: !filter.favourites })}
      />
      <View className="h-6 w-px bg-hairline" />
    </View>
  );
  return (
    <Choices
      scroll
      leading={favourites}
      label="Type"
      options={[{ value: undefined, label: 'All' }, ...types]}
      value={filter.type}
      onChange={(type) => onChange({ ...filter, type })}
    />
  );
});
