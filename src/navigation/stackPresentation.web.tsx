import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';

import type { StackPresentation } from './stackPresentation';

const FRAME_STYLE = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 } as const;

function ScreenFrame({ children }: PropsWithChildren) {
  const visibility = useIsFocused() ? 'visible' : 'hidden';
  return <div style={{ ...FRAME_STYLE, visibility }}>{children}</div>;
}

/**
 * By default a covered screen gets `display: none`. FlashList then measures every row as 0, renders
 * far more rows and loses its scroll position (Shopify/flash-list issue 1816). Beneath a transparent
 * screen it stays laid out, and `visibility` hides it instead.
 */
export const stackPresentation: StackPresentation = {
  presentation: 'transparentModal',
  screenLayout: ({ children }) => <ScreenFrame>{children}</ScreenFrame>,
};
