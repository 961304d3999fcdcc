import { useWindowDimensions } from 'react-native';

/** True from 150% text, where decoration gives way to the words. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale >= 1.5;
}
