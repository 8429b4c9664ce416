import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '@/theme';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Column } from './layout';
import { Text } from './Text';
import { toneColours } from './tones';

interface NoticeProps {
  icon: IconName;
  tone?: 'primary' | 'warning' | 'danger' | 'success' | 'neutral';
  title?: string;
  message: string;
  action?: { label: string; onPress(): unknown };
  onDismiss?(): unknown;
}

/** An inline banner: information, a limit, an offline state or an error. */
export function Notice({ icon, tone = 'primary', title, message, action, onDismiss }: NoticeProps) {
  const { background, foreground } = toneColours[tone];
  const backgroundColor = useTheme().colours[background];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor }]}
    >
      <Icon name={icon} colour={foreground} />
      <Column fill style={styles.body}>
        {!!title && <Text variant="label">{title}</Text>}
        <Text variant="caption">{message}</Text>
        {action && <Button variant="plain" size="small" style={styles.action} {...action} />}
      </Column>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton icon="close" label="Dismiss" colour="textMuted" onPress={onDismiss} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: 14, borderRadius: radii.button },
  body: { gap: 2, justifyContent: 'center' },
  action: {
    alignSelf: 'flex-start',
    marginLeft: -spacing.xs,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
  dismiss: { margin: -spacing.md },
});
