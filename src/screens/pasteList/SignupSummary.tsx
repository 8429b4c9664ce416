import { StyleSheet } from 'react-native';

import { GradientPanel } from '@/components/GradientPanel';
import { Column, layoutStyles, Row } from '@/components/layout';
import { Text } from '@/components/Text';
import type { SignupPlan } from '@/domain/signupPreview';
import { spacing } from '@/theme';

const COLUMNS = [
  ['in', 'In'],
  ['reserve', 'Reserves'],
  ['out', 'Out'],
] as const;

export function SignupSummary({ squadName, plan }: { squadName: string; plan: SignupPlan }) {
  return (
    <GradientPanel style={styles.panel}>
      <Text variant="captionStrong" colour="onFillMuted" align="center" numberOfLines={1}>
        {squadName}
      </Text>
      <Row>
        {COLUMNS.map(([status, label]) => (
          <Column key={status} accessible fill style={layoutStyles.centred}>
            <Text variant="title" colour={status === 'in' ? 'accent' : 'onFill'}>
              {plan.people.filter((person) => person.status === status).length}
            </Text>
            <Text variant="caption" colour="onFillMuted" maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
          </Column>
        ))}
      </Row>
    </GradientPanel>
  );
}

const styles = StyleSheet.create({ panel: { padding: spacing.md, gap: 2 } });
