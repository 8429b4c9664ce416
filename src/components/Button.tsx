import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { MIN_TOUCH_SIZE, radii, spacing, useTheme, type ColourName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const variantColours = {
  primary: ['primary', 'onFill'],
  secondary: ['primaryTint', 'primaryText'],
  danger: ['danger', 'onFill'],
  dangerSecondary: ['dangerTint', 'dangerText'],
  plain: ['transparent', 'primaryText'],
  onFill: ['onFillTint', 'onFill'],
  accent: ['accent', 'onAccent'],
} satisfies Record<string, [background: ColourName, foreground: ColourName]>;

export interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores presses. */
  onPress(): unknown;
  variant?: keyof typeof variantColours;
  size?: 'regular' | 'small';
  icon?: IconName;
  disabled?: boolean;
  /** Shows the spinner for work that was started elsewhere, such as by the return key. */
  isBusy?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy = false,
  style,
  ...props
}: ButtonProps) {
  const { colours } = useTheme();
  const { runAction, isPending } = useAsyncAction(() => (isBusy ? undefined : onPress()));
  const [background, foreground] = variantColours[variant];
  const showsSpinner = isBusy || isPending;
  return (
    <Touchable
      aria-busy={showsSpinner}
      onPress={runAction}
      style={[
        styles.button,
        styles[size],
        variant === 'plain' && styles.plain,
        { backgroundColor: colours[background] },
        style,
      ]}
      {...props}
    >
      {icon && !showsSpinner && (
        <Icon name={icon} size={size === 'small' ? 17 : 20} colour={foreground} />
      )}
      <Text
        variant={size === 'small' ? 'label' : 'strong'}
        colour={foreground}
        align="center"
        maxFontSizeMultiplier={1.5}
        style={[styles.label, showsSpinner && styles.hidden]}
      >
        {label}
      </Text>
      {showsSpinner && (
        <ActivityIndicator
          aria-hidden
          color={colours[foreground]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: spacing.xs,
  },
  regular: { minHeight: 52, paddingHorizontal: spacing.md, borderRadius: radii.button },
  small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 14, borderRadius: radii.chip + 2 },
  plain: { paddingHorizontal: spacing.xs, minWidth: MIN_TOUCH_SIZE },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
