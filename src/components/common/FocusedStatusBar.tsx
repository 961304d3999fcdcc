import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

import { WHITE } from '../../theme/tokens';

/** For a screen whose artwork runs under the status bar. `textColor` is the artwork's. */
export function FocusedStatusBar({ textColor }: { textColor: string }) {
  const isFocused = useIsFocused();
  return isFocused ? <StatusBar style={textColor === WHITE ? 'light' : 'dark'} /> : null;
}
