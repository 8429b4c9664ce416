import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Badge, GoalkeeperBadge } from '@/components/Badge';
import { Chip } from '@/components/Chip';
import { ChoiceRow } from '@/components/ChoiceRows';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/layout';
import { ListRow } from '@/components/ListRow';
import { toMatchKey } from '@/domain/nameMatching';
import type { SignupStatus } from '@/domain/signupListVocabulary';
import { listRepeatStatuses, type Resolution, type SignupRow } from '@/domain/signupPreview';
import { getPlayerRowProps } from '@/screens/players/playerRowProps';
import { RatingSlider } from '@/screens/players/RatingSlider';
import { spacing } from '@/theme';

const STATUS_LABELS: Record<SignupStatus, string> = { in: 'In', reserve: 'Reserve', out: 'Out' };

export interface SignupRowViewProps {
  row: SignupRow;
  resolution: Resolution | null;
  rating: number;
  onAnswer(answer: Resolution): unknown;
  onRate(rating: number): void;
}

function StatusBadge({ status }: { status: SignupStatus }) {
  if (status === 'in') return null;
  return <Badge label={STATUS_LABELS[status]} tone={status === 'out' ? 'danger' : 'neutral'} />;
}

function listAnswers(row: SignupRow): { label: string; answer: Resolution }[] {
  const repeatStatuses = listRepeatStatuses(row);
  return [
    ...row.candidates.map(({ id, name, rating }) => ({
      label: `${name} · ${rating}`,
      answer: { kind: 'existing' as const, playerId: id },
    })),
    ...repeatStatuses.map((status) => ({
      label: `Same person${repeatStatuses.length > 1 ? `, ${status}` : ''}`,
      answer: { kind: 'repeat' as const, status },
    })),
    { label: row.earlierRow ? 'Someone else' : 'Someone new', answer: { kind: 'new' } },
    ...(row.earlierRow ? [] : [{ label: 'Skip', answer: { kind: 'skip' as const } }]),
  ];
}

function AnswerChips({ row, resolution, onAnswer }: SignupRowViewProps) {
  return (
    <Row wrap role="radiogroup" aria-label={`Who is ${row.entry.name}?`} style={styles.controls}>
      {listAnswers(row).map(({ label, answer }) => (
        <Chip
          key={JSON.stringify(answer)}
          role="radio"
          label={label}
          isSelected={JSON.stringify(answer) === JSON.stringify(resolution)}
          onPress={() => onAnswer(answer)}
        />
      ))}
    </Row>
  );
}

function NewPlayerRating({ row, resolution, rating, onRate }: SignupRowViewProps) {
  if (resolution?.kind !== 'new') return null;
  return (
    <Column style={styles.controls}>
      <RatingSlider label={`Rating of ${row.newName}`} value={rating} onChange={onRate} />
    </Column>
  );
}

function describeQuestion({ row, resolution }: SignupRowViewProps): string {
  if (resolution?.kind === 'new') return `Will be added as ${row.newName}`;
  if (row.earlierRow) return `${row.earlierRow.entry.name} is on the list already`;
  if (row.candidates.length === 0) return 'Everyone with this name is on the list already';
  return row.candidates.length > 1 ? 'Which one?' : 'Is this the same person?';
}

function QuestionRow(props: SignupRowViewProps) {
  const { entry } = props.row;
  const isAnswered = props.resolution !== null;
  return (
    <>
      <ListRow
        icon={isAnswered ? 'checkmark' : 'help'}
        tone={isAnswered ? 'success' : 'warning'}
        title={entry.name}
        subtitle={describeQuestion(props)}
        trailing={<StatusBadge status={entry.status} />}
      />
      <AnswerChips {...props} />
      <NewPlayerRating {...props} />
    </>
  );
}

function NewRow(props: SignupRowViewProps) {
  const { row, resolution, onAnswer } = props;
  const isAdded = resolution?.kind === 'new';
  return (
    <>
      <ChoiceRow
        title={row.newName}
        titleAccessory={row.entry.isGoalkeeper && <GoalkeeperBadge />}
        subtitle={isAdded ? undefined : 'Won’t be added'}
        leading={<Avatar name={row.newName} />}
        trailing={<StatusBadge status={row.entry.status} />}
        isChecked={isAdded}
        onPress={() => onAnswer({ kind: isAdded ? 'skip' : 'new' })}
      />
      <NewPlayerRating {...props} />
    </>
  );
}

/** A press reveals the answers, for a first name that belongs to someone else. */
function MatchedRow(props: SignupRowViewProps) {
  const { entry, candidates, key } = props.row;
  // FlashList reuses this component for other rows, so the state holds the row's key.
  const [expandedKey, setExpandedKey] = useState<string | null>(null);
  const [player] = candidates;
  if (!player || props.resolution?.kind !== 'existing') return <QuestionRow {...props} />;

  const isExpanded = expandedKey === key;
  const isExactName = toMatchKey(player.name) === toMatchKey(entry.name);
  return (
    <>
      <ListRow
        {...getPlayerRowProps(player)}
        aria-label={undefined}
        subtitle={isExactName ? undefined : `Listed as “${entry.name}”`}
        trailing={
          <>
            <StatusBadge status={entry.status} />
            {entry.status === 'in' && <Badge label={STATUS_LABELS.in} tone="success" />}
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} colour="textMuted" />
          </>
        }
        onPress={() => setExpandedKey(isExpanded ? null : key)}
      />
      {isExpanded && <AnswerChips {...props} />}
    </>
  );
}

export function SignupRowView(props: SignupRowViewProps) {
  const { defaultResolution } = props.row;
  if (defaultResolution === null) return <QuestionRow {...props} />;
  return defaultResolution.kind === 'new' ? <NewRow {...props} /> : <MatchedRow {...props} />;
}

const styles = StyleSheet.create({ controls: { paddingBottom: spacing.md } });
