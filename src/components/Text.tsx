import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { textVariants, useTheme, type ColourName, type TextVariant } from '@/theme';

const LARGE_FONT_SIZE = 30;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  colour?: ColourName;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', colour = 'text', align, style, ...props }: TextProps) {
  const { colours } = useTheme();
  const variantStyle = textVariants[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={variantStyle.fontSize >= LARGE_FONT_SIZE ? 1.3 : 2}
      style={[variantStyle, { color: colours[colour], textAlign: align }, style]}
      {...props}
    />
  );
}
