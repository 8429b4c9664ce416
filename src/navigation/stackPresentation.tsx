import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

export interface StackPresentation {
  presentation?: NativeStackNavigationOptions['presentation'];
  screenLayout?(props: { children: ReactElement }): ReactElement;
}

/** A phone uses the native stack's defaults. */
export const stackPresentation: StackPresentation = {};
