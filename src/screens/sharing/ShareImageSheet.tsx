import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import type { Match } from '@/domain/records';
import { buildTeamSheet } from '@/domain/teamSheet';
import { useDatabase } from '@/store/appContext';
import { radii } from '@/theme';

import { TeamSheetImage } from './TeamSheetImage';
import { useShare } from './useShare';

/** Previews the picture; the preview itself is what gets captured. */
export function ShareImageSheet({ match, onClose }: { match: Match; onClose(): void }) {
  const imageRef = useRef<View>(null);
  const players = useDatabase((state) => state.players);
  const teamStyles = useDatabase((state) => state.teamStyles);
  const { shareTeamSheetImage } = useShare();

  async function shareImage() {
    const base64Png = await captureRef(imageRef, { format: 'png', result: 'base64' });
    if (await shareTeamSheetImage(match, base64Png)) onClose();
  }

  return (
    <Sheet
      title={match.status === 'played' ? 'Result picture' : 'Line-up picture'}
      onClose={onClose}
      footer={<Button label="Share picture" icon="share-outline" onPress={shareImage} />}
    >
      {/* Only the frame is rounded: chat apps fill transparent corners with black or white. */}
      <View style={styles.frame}>
        <View ref={imageRef} collapsable={false}>
          <TeamSheetImage sheet={buildTeamSheet(match, players, teamStyles)} />
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: radii.card, overflow: 'hidden' } });
