import { useEffect, useEffectEvent, useState } from 'react';
import { ScrollView } from 'react-native';

import { Column } from '@/components/layout';
import { openActionMenu } from '@/components/menus';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { scrollProps } from '@/components/ScrollArea';
import { SegmentedControl, type Option } from '@/components/SegmentedControl';
import { hasTeams } from '@/domain/matchState';
import type { Match } from '@/domain/records';
import type { MatchDetailTab, ScreenProps } from '@/navigation/routes';
import { SyncBadge } from '@/screens/account/SyncBadge';
import { FeePanel } from '@/screens/fees/FeePanel';
import { RepliesPanel } from '@/screens/replies/RepliesPanel';
import { useDatabase } from '@/store/appContext';
import { selectReplies } from '@/store/replies';
import { createThemedStyles, spacing } from '@/theme';

import { LineupsPanel } from './LineupsPanel';
import { MatchBar } from './MatchBar';
import { MatchFooter } from './MatchFooter';
import { Scoreboard } from './Scoreboard';
import { useMatchActions } from './useMatchActions';
import { useMatchEditor } from './useMatchEditor';

interface MatchDetailProps extends ScreenProps<'MatchDetail'> {
  match: Match;
}

export function MatchDetail({ match, route: { params }, navigation }: MatchDetailProps) {
  const styles = useStyles();
  const actions = useMatchActions(match);
  const { editScore, editKickoff } = useMatchEditor(match);
  const replyCount = useDatabase((state) => selectReplies(state, match.id).length);
  const [isScrolled, setIsScrolled] = useState(false);
  const isCancelled = match.status === 'cancelled';

  const tabs: Option<MatchDetailTab>[] = [
    { value: 'lineups', label: 'Line-ups' },
    { value: 'fee', label: 'Fee' },
    { value: 'replies', label: replyCount > 0 ? `Replies · ${replyCount}` : 'Replies' },
  ];
  const defaultTab = match.status === 'draft' ? 'replies' : 'lineups';
  const activeTab = tabs.find(({ value }) => value === params.tab)?.value ?? defaultTab;
  const openTab = (tab: MatchDetailTab) => navigation.setParams({ tab });

  const openRequestedScore = useEffectEvent(() => {
    // Clearing the parameter keeps a reload or a return to this screen from reopening the sheet.
    navigation.setParams({ action: undefined });
    if (hasTeams(match) && !isCancelled) editScore();
  });
  useEffect(() => {
    if (params.action === 'score') openRequestedScore();
  }, [params.action]);

  function openMenu() {
    openActionMenu('Match options', [
      { label: 'Edit date, time and pitch', icon: 'calendar-outline', onPress: editKickoff },
      ...(hasTeams(match) ? [actions.editTeams, actions.lateChange, actions.pickAgain] : []),
      isCancelled ? actions.reinstate : actions.callOff,
      actions.deleteMatch,
    ]);
  }

  return (
    <Screen
      isScrollable={false}
      header={<MatchBar match={match} isOpaque={isScrolled} onOpenMenu={openMenu} />}
      footer={<MatchFooter match={match} actions={actions} />}
    >
      <ScrollView
        {...scrollProps}
        style={!isScrolled && styles.topOverscroll}
        contentContainerStyle={styles.page}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > spacing.xs)}
      >
        <Scoreboard match={match} onEditScore={editScore} />
        <Column gap="md" style={styles.content}>
          {isCancelled && (
            <Notice
              icon="rainy-outline"
              tone="warning"
              message="This match was called off, so it doesn’t count in anyone’s record."
              action={{ label: actions.reinstate.label, onPress: actions.reinstate.onPress }}
            />
          )}
          <SegmentedControl label="Match" options={tabs} value={activeTab} onChange={openTab} />
          {activeTab === 'lineups' && (
            <LineupsPanel match={match} actions={actions} onOpenFee={() => openTab('fee')} />
          )}
          {activeTab === 'fee' && <FeePanel match={match} />}
          {activeTab === 'replies' && <RepliesPanel match={match} />}
          <SyncBadge collection="matches" id={match.id} />
        </Column>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colours, gradients }) => ({
  // Keeps the bar's white text legible while iOS bounces the content downwards.
  topOverscroll: { backgroundColor: gradients.scoreboard[0] },
  page: { flexGrow: 1, backgroundColor: colours.background },
  content: { padding: spacing.lg, paddingTop: spacing.md },
}));
