import { createContext, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { Layer } from './Layer';
import { layoutStyles } from './layout';
import { useSheetStack } from './sheetStack';

export const IsTopSheetContext = createContext(false);

/**
 * Renders sheets in the app's own view tree. iOS cannot present a native modal, such as the share
 * sheet, while another is being dismissed, and a native modal would cover the toasts.
 */
export function SheetHost({ children }: PropsWithChildren) {
  const sheets = useSheetStack((state) => state.sheets);
  return (
    <>
      <Layer isCovered={sheets.length > 0} style={layoutStyles.fill}>
        {children}
      </Layer>
      {sheets.map(({ id, element }, index) => {
        const isTop = index === sheets.length - 1;
        return (
          <Layer key={id} isCovered={!isTop} style={StyleSheet.absoluteFill}>
            <IsTopSheetContext value={isTop}>{element}</IsTopSheetContext>
          </Layer>
        );
      })}
    </>
  );
}
