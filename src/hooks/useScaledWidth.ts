import { useWindowDimensions } from 'react-native';

/** Returns the window's width divided by the font scale, so large text counts as a narrow window. */
export function useScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
