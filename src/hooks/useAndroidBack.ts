import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `onBack` is set, Android's back button calls it and does not reach the navigator. */
export function useAndroidBack(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (Platform.OS !== 'android' || !onBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
