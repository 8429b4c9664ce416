import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Column, layoutStyles, Row } from '@/components/layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { isBeforeJobOf, type ReminderJob } from '@/domain/reminders';
import { useNow } from '@/hooks/useNow';
import { useNextOccurrence } from '@/screens/fixtures/useNextOccurrence';
import { useApp, useDatabase } from '@/store/appContext';
import { dismissReminder, toPushJob } from '@/store/reminders';
import { createThemedStyles, radii, spacing } from '@/theme';

import { openReminder } from './openReminder';
import { useDueJobs } from './useDueJobs';

function ReminderRow({ job }: { job: ReminderJob }) {
  const styles = useStyles();
  const { database } = useApp();
  const squads = useDatabase((state) => state.squads);
  const now = useNow();
  const pushJob = toPushJob(job, squads, now);
  const dismissJob = () => dismissReminder(database, job.id);

  async function openJob() {
    await openReminder(database, pushJob);
    // The score reminder stays until there is a score.
    if (pushJob.kind === 'before') await dismissJob();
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
      <IconButton icon="close" label="Dismiss reminder" colour="textMuted" onPress={dismissJob} />
    </Row>
  );
}

/**
 * Shows the latest due reminder where notifications cannot deliver it. It omits the one that the
 * `NextFixtureCard` of `cardSquadId` shows on the same screen.
 */
export function ReminderBanner({ cardSquadId = '' }: { cardSquadId?: string }) {
  const cardOccurrence = useNextOccurrence(cardSquadId);
  const job = useDueJobs()
    .filter((dueJob) => !isBeforeJobOf(dueJob, cardOccurrence))
    .at(-1);
  return job ? <ReminderRow job={job} /> : null;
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
