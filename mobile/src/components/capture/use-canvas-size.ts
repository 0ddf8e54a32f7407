import type { PixelSize } from '@billetwise/core';
import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

const UNTIL_MEASURED: PixelSize = { width: 326, height: 256 };

export function useCanvasSize(): [PixelSize, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState(UNTIL_MEASURED);
  // In a browser, a screen under another has no size.
  return [
    size,
    ({ nativeEvent: { layout } }) => layout.width > 0 && setSize({ width: layout.width, height: layout.height }),
  ];
}
