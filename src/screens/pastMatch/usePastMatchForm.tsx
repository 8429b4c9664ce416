import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { KickoffSheet } from '@/components/KickoffSheet';
import { openSheet } from '@/components/sheetStack';
import { showToast } from '@/components/toast';
import { formatDate, getDeviceTimeZone } from '@/domain/dates';
import { deriveStatus, NO_SCORE } from '@/domain/matchState';
import {
  inferTeamSize,
  pastMatchFormSchema,
  suggestNextKickoff,
  type PastMatchForm,
} from '@/domain/pastMatch';
import type { MatchInput } from '@/domain/records';
import { useGoBack } from '@/hooks/useGoBack';
import { useHistoryCutoff } from '@/hooks/useHistoryCutoff';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { useSaveWarnings } from '@/screens/board/useSaveWarnings';
import { playSuccessHaptic } from '@/services/haptics';
import { useApp } from '@/store/appContext';
import { addPastMatch } from '@/store/matches';
import { selectSquadMatches } from '@/store/selectors';

import { BLANK_RESULT, getPastMatchDefaults, type PastMatchParams } from './pastMatchDefaults';

export type PastMatchFormState = ReturnType<typeof usePastMatchForm>;

/** Holds the form and saves it. `scrollToTop` brings the date, the score and errors into view. */
export function usePastMatchForm(params: PastMatchParams, scrollToTop: () => void) {
  const app = useApp();
  const { services, database } = app;
  const goBack = useGoBack();
  const saveWithWarnings = useSaveWarnings();
  const cutoff = useHistoryCutoff();
  const [{ squadId, values: defaultValues }] = useState(() => getPastMatchDefaults(app, params));
  const { control, formState, getValues, setValues, handleSubmit, reset } = useForm({
    resolver: zodResolver(pastMatchFormSchema),
    defaultValues,
  });
  const allowExit = useUnsavedChangesGuard(formState.isDirty);
  const values = useWatch({ control, compute: (current: PastMatchForm) => current });

  function updateValues(changes: Partial<PastMatchForm>) {
    setValues(changes, { shouldDirty: true, shouldValidate: formState.isSubmitted });
  }

  function editKickoff() {
    openSheet((close) => (
      <KickoffSheet details={getValues()} onSubmit={updateValues} onClose={close} />
    ));
  }

  function closeScreen() {
    allowExit();
    goBack();
  }

  function startNextMatch({ kickoff }: MatchInput) {
    const matches = selectSquadMatches(database.getState(), squadId);
    reset({
      ...getValues(),
      ...BLANK_RESULT,
      id: services.createId(),
      fixtureId: null,
      fixtureDate: null,
      kickoff: suggestNextKickoff(kickoff, matches, services.getNow()),
    });
    scrollToTop();
  }

  function showSavedToast({ kickoff }: MatchInput) {
    const hiddenNote = kickoff < cutoff ? '. It’s kept, but hidden on the free plan.' : '';
    playSuccessHaptic();
    showToast({ message: `Saved ${formatDate(kickoff, services.getNow())}${hiddenNote}` });
  }

  function submitForm(onSaved: (match: MatchInput) => void): Promise<void> {
    return handleSubmit(({ score, ...details }) => {
      const fields = { ...details, ...(score ?? NO_SCORE) };
      return saveWithWarnings({
        match: {
          ...fields,
          squadId,
          timeZone: getDeviceTimeZone(),
          size: inferTeamSize(fields.lineup),
          status: deriveStatus(fields),
        },
        async onSave(match) {
          await addPastMatch(database, match);
          showSavedToast(match);
          onSaved(match);
        },
        onEdit: (field) => (field === 'kickoff' ? editKickoff() : scrollToTop()),
      });
    }, scrollToTop)();
  }

  return {
    values,
    errors: formState.errors,
    squadId,
    updateValues,
    editKickoff,
    saveAndClose: () => submitForm(closeScreen),
    saveAndContinue: () => submitForm(startNextMatch),
  };
}
