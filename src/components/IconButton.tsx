import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, radii, useTheme, type ColourName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress(): unknown;
  colour?: ColourName;
  background?: ColourName;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  colour,
  background = 'transparent',
  ...props
}: IconButtonProps) {
  const backgroundColor = useTheme().colours[background];
  return (
    <Touchable aria-label={label} style={[styles.button, { backgroundColor }]} {...props}>
      <Icon name={icon} size={22} colour={colour} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
