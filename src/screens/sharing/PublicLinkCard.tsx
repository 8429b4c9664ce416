import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { SwitchRow } from '@/components/ChoiceRows';
import { confirmAction } from '@/components/confirmAction';
import { Column } from '@/components/layout';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useApp, useDatabase, useSession } from '@/store/appContext';
import { disableLink, requireConnection, selectLinkUrl } from '@/store/links';
import { createThemedStyles, radii, spacing } from '@/theme';

import { useServerAccess } from './useServerAccess';
import { useShare } from './useShare';

function confirmTurnOff(): Promise<boolean> {
  return confirmAction({
    title: 'Turn off the link?',
    message:
      'It stops working for everyone. Replies are kept, and turning it on again makes a new link.',
    confirmLabel: 'Turn off',
    isDestructive: true,
  });
}

export function PublicLinkCard({ matchId }: { matchId: string }) {
  const styles = useStyles();
  const app = useApp();
  const { clipboard, websiteUrl } = app.services;
  const url = useDatabase((state) => selectLinkUrl(state, matchId, websiteUrl));
  const isGuest = useSession((state) => !state.account);
  const isOnline = useSession((state) => state.isOnline);
  const { requestLink } = useServerAccess();
  const { shareText } = useShare();

  const { runAction: changeLink, isPending } = useAsyncAction(async (isEnabled: boolean) => {
    if (isEnabled) return requestLink(matchId);
    requireConnection(app);
    if (await confirmTurnOff()) await disableLink(app, matchId);
  });

  async function copyLink(text: string) {
    await clipboard.writeText(text);
    showToast({ message: 'Link copied' });
  }

  function describeLink(): string {
    if (isGuest) return 'Sign in to collect replies';
    if (!isOnline) return 'Needs connection';
    if (isPending) return url ? 'Turning off…' : 'Turning on…';
    return url
      ? 'Anyone with it sees the names, time and pitch'
      : 'People reply without an account';
  }

  return (
    <View style={styles.card}>
      <SwitchRow
        title="Public link"
        subtitle={describeLink()}
        icon="link"
        value={!!url}
        onChange={changeLink}
      />
      {!!url && (
        <Column gap="sm" style={styles.details}>
          <Text selectable variant="captionStrong" align="center" style={styles.url}>
            {url}
          </Text>
          <ButtonRow>
            <Button
              label="Copy link"
              icon="copy-outline"
              variant="secondary"
              size="small"
              onPress={() => copyLink(url)}
            />
            <Button
              label="Share link"
              icon="share-outline"
              variant="secondary"
              size="small"
              onPress={() => shareText(url)}
            />
          </ButtonRow>
        </Column>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  card: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colours.border,
  },
  details: { paddingBottom: spacing.md },
  url: { padding: spacing.md, borderRadius: radii.chip, backgroundColor: colours.surfaceMuted },
}));
