import { Platform, useWindowDimensions, type DimensionValue } from 'react-native';

/** A width that grows with the user's text size. A browser tells that size only through the rem. */
export function useTextWidth(width: number): DimensionValue {
  const { fontScale } = useWindowDimensions();
  return Platform.OS === 'web' ? (`${width / 16}rem` as DimensionValue) : width * fontScale;
}
