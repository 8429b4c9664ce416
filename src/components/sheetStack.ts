import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

import { navigationRef } from '@/navigation/navigationRef';

export interface OpenSheet {
  id: number;
  element: ReactNode;
  routeKey: string | undefined;
  close(): void;
}

export const useSheetStack = create<{ sheets: readonly OpenSheet[] }>(() => ({ sheets: [] }));

let lastSheetId = 0;

function getRouteKey(): string | undefined {
  return navigationRef.isReady() ? navigationRef.getCurrentRoute()?.key : undefined;
}

/**
 * Shows a component that renders a `Sheet`, above the current screen and any open sheet.
 * `renderSheet` runs once, so the component reads changing data from the store, not from props.
 * `onClosed` runs once, however the sheet closes.
 */
export function openSheet(
  renderSheet: (close: () => void) => ReactNode,
  onClosed?: () => void,
): void {
  const id = ++lastSheetId;
  function close() {
    const { sheets } = useSheetStack.getState();
    if (!sheets.some((sheet) => sheet.id === id)) return;
    useSheetStack.setState({ sheets: sheets.filter((sheet) => sheet.id !== id) });
    onClosed?.();
  }
  Keyboard.dismiss();
  const sheet = { id, element: renderSheet(close), routeKey: getRouteKey(), close };
  useSheetStack.setState(({ sheets }) => ({ sheets: [...sheets, sheet] }));
}

/** Closes every sheet that was opened on a route other than the current one. */
export function closeSheetsOfOtherRoutes(): void {
  const routeKey = getRouteKey();
  for (const sheet of useSheetStack.getState().sheets) {
    // A sheet that opened before the navigator was ready belongs to the initial route.
    sheet.routeKey ??= routeKey;
    if (sheet.routeKey !== routeKey) sheet.close();
  }
}
