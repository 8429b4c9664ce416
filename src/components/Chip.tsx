import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Pick<TouchableProps, 'onPress' | 'aria-label' | 'disabled' | 'style'> {
  label: string;
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  trailingIcon?: IconName;
}

export function Chip({
  label,
  isSelected = false,
  role = 'button',
  trailingIcon,
  style,
  ...props
}: ChipProps) {
  const styles = useStyles();
  const colour = isSelected ? 'textInverse' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...props}
    >
      <Text
        variant="label"
        colour={colour}
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        style={layoutStyles.shrink}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} colour={colour} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.surface,
  },
  selected: { backgroundColor: colours.surfaceInverse, borderColor: colours.surfaceInverse },
}));
