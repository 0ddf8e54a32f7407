import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

export interface CheckRowProps {
  name: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  className: string;
  box: ReactNode;
  children: ReactNode;
}

/** The whole row is the control, as the box alone is too small for a thumb. */
export function CheckRow({ name, checked, onChange, className, box, children }: CheckRowProps): ReactNode {
  return (
    <Pressable
      role="checkbox"
      aria-label={name}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      className={className}
    >
      <View aria-hidden className="pointer-events-none">
        {box}
      </View>
      {children}
    </Pressable>
  );
}
