import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { showErrorToast } from './toast';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** A rejected promise is shown as a toast. */
  onPress(): unknown;
  style?: StyleProp<ViewStyle>;
  /** `fade` suits full-width rows, which would visibly shift when scaled. */
  feedback?: 'scale' | 'fade';
}

/** react-native-web activates only the button role with the space bar. */
function getSpaceKeyProps({ role = 'button', disabled }: PressableProps, activate: () => void) {
  if (Platform.OS !== 'web' || role === 'button' || disabled) return {};
  return {
    onKeyDown(event: { key: string; preventDefault(): void }) {
      if (event.key !== ' ') return;
      event.preventDefault();
      activate();
    },
  };
}

/** The base of every control: a role, press feedback and error reporting. */
export function Touchable({ onPress, style, feedback = 'scale', ...props }: TouchableProps) {
  const handlePress = () => void Promise.resolve(onPress()).catch(showErrorToast);
  return (
    <Pressable
      role="button"
      onPress={handlePress}
      {...getSpaceKeyProps(props, handlePress)}
      style={({ pressed }) => [
        style,
        pressed && styles[feedback],
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  scale: { transform: [{ scale: 0.97 }], opacity: 0.88 },
  fade: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
