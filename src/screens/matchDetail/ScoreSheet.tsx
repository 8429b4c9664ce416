import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import * as z from 'zod';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Sheet } from '@/components/Sheet';
import { formatKickoff } from '@/domain/dates';
import type { Score } from '@/domain/matchState';
import type { MatchInput } from '@/domain/records';
import { scoreTextsSchema } from '@/domain/scoreText';
import { useNow } from '@/hooks/useNow';
import { useTeams } from '@/hooks/useTeams';

import { ScoreFields } from './ScoreFields';

const formSchema = z.object({ score: scoreTextsSchema });

interface ScoreSheetProps {
  match: MatchInput;
  /** Null clears the score. The sheet stays open until the caller closes it. */
  onSubmit(score: Score | null): unknown;
  onClose(): void;
}

export function ScoreSheet({ match, onSubmit, onClose }: ScoreSheetProps) {
  const teams = useTeams(match);
  const hasScore = match.scoreA !== null;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      score: { scoreA: String(match.scoreA ?? 0), scoreB: String(match.scoreB ?? 0) },
    },
  });
  return (
    <Sheet
      title="Final score"
      subtitle={formatKickoff(match.kickoff, useNow())}
      hasChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <ButtonRow>
          {hasScore && (
            <Button label="Clear score" variant="secondary" onPress={() => onSubmit(null)} />
          )}
          <Button
            label="Save score"
            onPress={() => handleSubmit(({ score }) => onSubmit(score))()}
          />
        </ButtonRow>
      }
    >
      <Controller
        control={control}
        name="score"
        render={({ field, fieldState }) => (
          <ScoreFields
            teams={teams}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
    </Sheet>
  );
}
