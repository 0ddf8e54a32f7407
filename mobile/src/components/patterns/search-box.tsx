import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Input } from '@/components/ui/input';

interface Props {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  placeholder?: string;
}

const LENS = (
  <View className="pl-3">
    <Icon icon={Search} tone="quiet" size={18} />
  </View>
);

export function SearchBox({ label, placeholder = label, value, onChangeText }: Props): ReactNode {
  return (
    <Input
      aria-label={label}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      enterKeyHint="search"
      leading={LENS}
      trailing={value ? <IconButton label="Clear" icon={X} tone="quiet" onPress={() => onChangeText('')} /> : null}
    />
  );
}
