import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import type { KickoffDetails } from '@/components/KickoffSheet';
import { layoutStyles, Row } from '@/components/layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatKickoff } from '@/domain/dates';
import { addWeeks } from '@/domain/pastMatch';
import { useNow } from '@/hooks/useNow';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

interface WeekStepperProps extends KickoffDetails {
  onChange(kickoff: number): void;
  onEdit(): void;
}

export function WeekStepper({ kickoff, pitch, onChange, onEdit }: WeekStepperProps) {
  const now = useNow();
  const kickoffLabel = formatKickoff(kickoff, now);
  return (
    <Card style={styles.card}>
      <IconButton
        icon="chevron-back"
        label="A week earlier"
        colour="primaryText"
        background="primaryTint"
        onPress={() => onChange(addWeeks(kickoff, -1))}
      />
      <Touchable
        aria-label={`Edit date, time and pitch: ${kickoffLabel}`}
        onPress={onEdit}
        style={[layoutStyles.fill, styles.details]}
      >
        <Text variant="label" align="center">
          {kickoffLabel}
        </Text>
        <Row gap="xs" style={styles.pitch}>
          <Text variant="caption" colour="textMuted" numberOfLines={1} style={layoutStyles.shrink}>
            {pitch || 'Change date or pitch'}
          </Text>
          <Icon name="pencil" size={13} colour="primaryText" />
        </Row>
      </Touchable>
      <IconButton
        icon="chevron-forward"
        label="A week later"
        colour="primaryText"
        background="primaryTint"
        disabled={addWeeks(kickoff, 1) > now}
        onPress={() => onChange(addWeeks(kickoff, 1))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: spacing.sm },
  details: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pitch: { justifyContent: 'center' },
});
