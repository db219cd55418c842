import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

export const presentation: NativeStackNavigationOptions['presentation'] = undefined;

/** Hides a screen while another lies on top of it. A phone's own stack does that already. */
export function Covered({ children }: { children: ReactNode }): ReactNode {
  return children;
}
