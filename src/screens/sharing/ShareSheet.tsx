import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/layout';
import { Sheet } from '@/components/Sheet';
import { openSheet } from '@/components/sheetStack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { hasTeams } from '@/domain/matchState';
import type { Match } from '@/domain/records';
import { useDatabase, useSession } from '@/store/appContext';
import { createThemedStyles, radii, spacing } from '@/theme';

import { PublicLinkCard } from './PublicLinkCard';
import { ShareImageSheet } from './ShareImageSheet';
import { useServerAccess } from './useServerAccess';
import { useShare } from './useShare';

interface FormatTileProps {
  icon: IconName;
  label: string;
  detail: string;
  onPress(): unknown;
}

function FormatTile({ icon, label, detail, onPress }: FormatTileProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} accessibilityHint={detail} onPress={onPress} style={styles.tile}>
      <IconTile icon={icon} size={44} />
      <Text variant="label" align="center" maxFontSizeMultiplier={1.3} style={styles.tileLabel}>
        {label}
      </Text>
      <Text variant="caption" colour="textMuted" align="center" maxFontSizeMultiplier={1.1}>
        {detail}
      </Text>
    </Touchable>
  );
}

function FormatTiles({ match }: { match: Match }) {
  const navigation = useNavigation();
  const needsConnection = useSession(({ account, isOnline }) => !!account && !isOnline);
  const { checkAccess } = useServerAccess();
  const { shareTeamSheetFile } = useShare();

  async function openEmail() {
    if (checkAccess('email the team sheet')) {
      navigation.navigate('EmailTeamSheet', { matchId: match.id });
    }
  }

  return (
    <Row style={useStyles().tiles}>
      <FormatTile
        icon="image"
        label="Picture"
        detail={match.status === 'played' ? 'Result' : 'Line-ups'}
        onPress={() => openSheet((close) => <ShareImageSheet match={match} onClose={close} />)}
      />
      <FormatTile
        icon="document-text"
        label="Text file"
        detail="Any app"
        onPress={() => shareTeamSheetFile(match)}
      />
      <FormatTile
        icon="mail"
        label="Email"
        detail={needsConnection ? 'Needs connection' : 'PDF, Excel'}
        onPress={openEmail}
      />
    </Row>
  );
}

export function ShareSheet({ matchId, onClose }: { matchId: string; onClose(): void }) {
  const match = useDatabase((state) => state.matches.get(matchId));
  const { shareTeamSheet } = useShare();
  if (!match)
    return <Sheet title="Share" subtitle="This match has been deleted." onClose={onClose} />;

  const isDraft = match.status === 'draft';
  return (
    <Sheet
      title={isDraft ? 'Ask who’s in' : 'Share team sheet'}
      subtitle={
        isDraft ? 'The link shows the teams once you save them.' : 'Ratings are never shared.'
      }
      onClose={onClose}
      footer={
        <Button
          label="Send to chat"
          icon="chatbubble-ellipses-outline"
          onPress={async () => (await shareTeamSheet(match)) && onClose()}
        />
      }
    >
      {hasTeams(match) && <FormatTiles match={match} />}
      <PublicLinkCard matchId={matchId} />
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  tiles: { alignItems: 'stretch' },
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colours.border,
  },
  tileLabel: { marginTop: spacing.sm },
}));
