import { useEffect } from 'react';
import { AppState, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radii, spacing } from '@/theme';

import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { showToast, useToast } from './toast';

const SHORT_TIMEOUT_MS = 3000;
export const LONG_TIMEOUT_MS = 7000;

/** Toasts appear at the top, where neither the keyboard nor a pinned button competes with them. */
export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToast((state) => state.toast);
  const action = toast?.action;

  useEffect(() => {
    if (!toast) return;
    const timeoutMs = toast.action || toast.isError ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS;
    const timer = setTimeout(() => showToast(null), timeoutMs);
    return () => clearTimeout(timer);
  }, [toast]);

  // Timers stop in the background, where the process can end before `onExpire` has run.
  useEffect(() => {
    if (!toast?.onExpire) return;
    const subscription = AppState.addEventListener('change', (status) => {
      if (status !== 'active') showToast(null);
    });
    return () => subscription.remove();
  }, [toast]);

  return (
    <View role="status" style={[styles.host, { top: insets.top + spacing.sm }]}>
      {toast && (
        <Animated.View
          entering={FadeInUp.duration(160)}
          style={[styles.toast, toast.isError && styles.error]}
        >
          <Row fill style={styles.message}>
            <Icon
              name={toast.isError ? 'alert-circle' : 'checkmark-circle'}
              colour={toast.isError ? 'onFill' : 'accent'}
            />
            <Text variant="label" colour="onFill" style={styles.text}>
              {toast.message}
            </Text>
          </Row>
          {action && (
            <Button
              label={action.label}
              variant="onFill"
              size="small"
              onPress={() => {
                useToast.setState({ toast: null });
                return action.onPress();
              }}
            />
          )}
        </Animated.View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours, shadows, isDark }) => ({
  host: { position: 'absolute', left: spacing.md, right: spacing.md, pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colours.onFillTint,
    backgroundColor: isDark ? colours.border : colours.surfaceInverse,
    boxShadow: shadows.raised,
    pointerEvents: 'box-none',
  },
  error: { backgroundColor: colours.danger },
  message: { padding: spacing.md, pointerEvents: 'none' },
  text: { flex: 1 },
}));
