import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's height, and the `onLayout` that measures it. A hidden screen changes nothing. */
export function useHeight(initial = 0) {
  const [height, setHeight] = useState(initial);
  const measure = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    layout.width > 0 && setHeight(Math.ceil(layout.height));
  return [height, measure] as const;
}
