import { useMemo } from 'react';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Column, layoutStyles, Row } from '@/components/layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { isDueInApp, type ReminderJob } from '@/domain/reminders';
import { useNow } from '@/hooks/useNow';
import { useApp, useDatabase } from '@/store/appContext';
import { selectIsPicking } from '@/store/fixtures';
import {
  dismissedRemindersPreference,
  dismissReminder,
  listReminderJobs,
  toPushJob,
} from '@/store/reminders';
import { usePushStatus } from '@/store/reminderScheduler';
import { createThemedStyles, radii, spacing } from '@/theme';

import { openReminder } from './openReminder';

/** Returns the latest due job that the organiser has neither dismissed nor started on. */
function useLatestDueJob(): ReminderJob | undefined {
  const fixtures = useDatabase((state) => state.fixtures);
  const matches = useDatabase((state) => state.matches);
  const now = useNow();
  const dueJobs = useMemo(
    () => listReminderJobs({ fixtures, matches }, now, 1).filter((job) => isDueInApp(job, now)),
    [fixtures, matches, now],
  );
  return useDatabase((state) =>
    dueJobs
      .filter((job) => !dismissedRemindersPreference.selectValue(state).includes(job.id))
      .filter((job) => job.kind === 'after' || !selectIsPicking(state, job))
      .at(-1),
  );
}

function LatestReminder() {
  const styles = useStyles();
  const { database } = useApp();
  const squads = useDatabase((state) => state.squads);
  const now = useNow();
  const job = useLatestDueJob();
  if (!job) return null;

  const pushJob = toPushJob(job, squads, now);
  const dismiss = () => dismissReminder(database, job.id);

  async function openJob() {
    await openReminder(database, pushJob);
    // The score reminder stays until there is a score.
    if (pushJob.kind === 'before') await dismiss();
  }

  return (
    <Row style={styles.banner}>
      <Touchable feedback="fade" onPress={openJob} style={[layoutStyles.fill, styles.content]}>
        <Icon name={job.kind === 'before' ? 'alarm' : 'football'} size={24} colour="warning" />
        <Column fill>
          <Row gap="xs">
            <Text variant="label" align="left" style={layoutStyles.shrink}>
              {pushJob.title}
            </Text>
            <Icon name="chevron-forward" size={16} colour="warning" />
          </Row>
          <Text variant="caption" align="left" numberOfLines={1}>
            {pushJob.body}
          </Text>
        </Column>
      </Touchable>
      <IconButton icon="close" label="Dismiss reminder" colour="textMuted" onPress={dismiss} />
    </Row>
  );
}

/** Shows the latest due reminder where notifications cannot deliver it. */
export function ReminderBanner() {
  const isNeeded = usePushStatus(
    ({ permission, hasFailed }) => hasFailed || (permission !== null && permission !== 'granted'),
  );
  return isNeeded ? <LatestReminder /> : null;
}

const useStyles = createThemedStyles(({ colours }) => ({
  banner: { gap: 0, borderRadius: radii.card, backgroundColor: colours.warningTint },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
    paddingLeft: spacing.lg,
  },
}));
