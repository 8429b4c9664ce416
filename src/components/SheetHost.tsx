import { createContext, type PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { layoutStyles } from './layout';
import { useSheetStack } from './sheetStack';

export const IsTopSheetContext = createContext(false);

/** A covered layer is hidden from screen readers and, through `inert`, from the web's tab order. */
function Layer({ isCovered, ...props }: ViewProps & { isCovered: boolean }) {
  return <View aria-hidden={isCovered} {...{ inert: isCovered }} collapsable={false} {...props} />;
}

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
