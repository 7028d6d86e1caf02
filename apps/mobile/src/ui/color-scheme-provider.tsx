import type { PropsWithChildren, ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { IsDarkContext } from './theme.ts';

/** Subscribes to the system's colour scheme once, so that every component changes with it in the same render. */
export function ColorSchemeProvider({ children }: PropsWithChildren): ReactElement {
  return <IsDarkContext value={useColorScheme() === 'dark'}>{children}</IsDarkContext>;
}
