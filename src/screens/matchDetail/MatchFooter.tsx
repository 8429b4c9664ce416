import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { layoutStyles, Row } from '@/components/layout';
import { openSheet } from '@/components/sheetStack';
import { Touchable } from '@/components/Touchable';
import { hasEnded } from '@/domain/fixtures';
import type { Match } from '@/domain/records';
import { useNow } from '@/hooks/useNow';
import { ShareSheet } from '@/screens/sharing/ShareSheet';
import { useShare } from '@/screens/sharing/useShare';
import { createThemedStyles, radii } from '@/theme';

import type { MatchActions } from './useMatchActions';

export function MatchFooter({ match, actions }: { match: Match; actions: MatchActions }) {
  const styles = useStyles();
  const { shareTeamSheet } = useShare();
  const draftAction = hasEnded(match, useNow()) ? actions.completeDraft : actions.pickTeams;
  return (
    <Row>
      {match.status === 'draft' ? (
        <Button {...draftAction} style={layoutStyles.fill} />
      ) : (
        <Button
          label="Share team sheet"
          icon="share-outline"
          onPress={() => shareTeamSheet(match)}
          style={layoutStyles.fill}
        />
      )}
      <Touchable
        aria-label="More ways to share"
        onPress={() => openSheet((close) => <ShareSheet matchId={match.id} onClose={close} />)}
        style={styles.moreButton}
      >
        <Icon name="share-social-outline" size={22} colour="primaryText" />
      </Touchable>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  moreButton: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    borderRadius: radii.button,
    backgroundColor: colours.primaryTint,
  },
}));
