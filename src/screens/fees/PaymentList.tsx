import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { ChoiceRow } from '@/components/ChoiceRows';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { formatKickoff } from '@/domain/dates';
import { formatOwingText, type FeeStatement } from '@/domain/fees';
import { formatMoney } from '@/domain/money';
import type { Match } from '@/domain/records';
import { useShare } from '@/screens/sharing/useShare';
import { playImpactHaptic } from '@/services/haptics';
import { useApp } from '@/store/appContext';
import { setPaid } from '@/store/fees';

export function PaymentList({ match, statement }: { match: Match; statement: FeeStatement }) {
  const { database, services } = useApp();
  const { shareText } = useShare();
  const shareOwingText = () =>
    shareText(formatOwingText(statement, formatKickoff(match.kickoff, services.getNow())));
  return (
    <Section
      title="Who’s paid"
      action={
        <Button
          label="Send who owes"
          icon="chatbubble-outline"
          variant="plain"
          size="small"
          disabled={statement.outstandingPence === 0}
          onPress={shareOwingText}
        />
      }
    >
      <ListCard>
        {statement.payers.map((payer) => (
          <ChoiceRow
            key={payer.id}
            title={payer.name}
            leading={<Avatar name={payer.name} />}
            isChecked={payer.hasPaid}
            trailing={
              <Text variant="captionStrong" colour={payer.owedPence ? 'textMuted' : 'successText'}>
                {payer.owedPence
                  ? `${formatMoney(payer.owedPence)}${payer.hasPaid ? ' more' : ''}`
                  : 'Paid'}
              </Text>
            }
            onPress={() => {
              playImpactHaptic();
              return setPaid(database, match.id, payer, !payer.hasPaid);
            }}
          />
        ))}
      </ListCard>
    </Section>
  );
}
