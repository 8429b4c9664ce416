import {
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

/** The base of every control: a role, press feedback and error reporting. */
export function Touchable({ onPress, style, feedback = 'scale', ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      onPress={() => void Promise.resolve(onPress()).catch(showErrorToast)}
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
