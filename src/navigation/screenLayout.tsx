import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { TickingContext } from '../hooks/useTick';

function TickWhileFocused({ children }: { children: ReactNode }) {
  return <TickingContext value={useIsFocused()}>{children}</TickingContext>;
}

export function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return <TickWhileFocused>{children}</TickWhileFocused>;
}
