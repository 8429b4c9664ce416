import { createContext, useContext, type PropsWithChildren } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import {
  darkColours,
  darkGradients,
  lightColours,
  lightGradients,
  type Colours,
  type Gradients,
} from './palette';

export * from './metrics';
export type { ColourName } from './palette';
export { fontFamilies, textVariants, type TextVariant } from './typography';

export interface Theme {
  isDark: boolean;
  colours: Colours;
  gradients: Gradients;
  /** `boxShadow` values. */
  shadows: { card: string; raised: string };
}

const lightTheme: Theme = {
  isDark: false,
  colours: lightColours,
  gradients: lightGradients,
  shadows: {
    card: '0 3px 12px rgba(15, 27, 51, 0.06)',
    raised: '0 8px 24px rgba(15, 27, 51, 0.15)',
  },
};

const darkTheme: Theme = {
  isDark: true,
  colours: darkColours,
  gradients: darkGradients,
  shadows: { card: '0 2px 8px rgba(0, 0, 0, 0.25)', raised: '0 8px 24px rgba(0, 0, 0, 0.5)' },
};

const ThemeContext = createContext(lightTheme);

/** Follows the system colour scheme with one subscription for the whole app. */
export function ThemeProvider({ children }: PropsWithChildren) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet once per theme and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
