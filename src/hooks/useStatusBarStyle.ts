import { useFocusEffect } from '@react-navigation/native';
import { setStatusBarStyle } from 'expo-status-bar';
import { useCallback } from 'react';

import { useTheme } from '@/theme';

/** Keeps the status bar legible on the focused screen's top edge. */
export function useStatusBarStyle(topEdge: 'gradient' | 'background'): void {
  const style = useTheme().isDark || topEdge === 'gradient' ? 'light' : 'dark';
  useFocusEffect(useCallback(() => setStatusBarStyle(style), [style]));
}
