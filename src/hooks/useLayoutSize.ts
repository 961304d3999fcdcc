import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** `size` is null until the view that receives `onLayout` has been measured. */
export function useLayoutSize() {
  const [size, setSize] = useState<{ width: number; height: number } | null>(null);
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    const [width, height] = [Math.ceil(layout.width), Math.ceil(layout.height)];
    if (width === 0 || height === 0) return;
    setSize((size) => (size?.width === width && size.height === height ? size : { width, height }));
  }, []);
  return { size, onLayout };
}
