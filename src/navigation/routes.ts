import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Pick: undefined;
  Matches: undefined;
  Players: undefined;
  Stats: undefined;
  Settings: undefined;
};

export type MatchDetailTab = 'lineups' | 'fee' | 'replies';

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Displays the stored board; with `matchId`, edits the teams of that saved match. */
  TeamBoard: { matchId?: string } | undefined;
  LateChange: { matchId: string };
  /** `action: 'score'` opens score entry on arrival. */
  MatchDetail: { matchId: string; tab?: MatchDetailTab; action?: 'score' };
  /** Prefills from a fixture occurrence, or completes the draft with the id `draftId`. */
  PastMatch: { fixtureId?: string; fixtureDate?: string; draftId?: string } | undefined;
  EmailTeamSheet: { matchId: string };
  PasteList: undefined;
  PlayerEditor: { playerId?: string } | undefined;
  PlayerDetail: { playerId: string };
  HeadToHead: {
    playerId: string;
    otherPlayerId: string;
    relation: 'partners' | 'rivals';
    squadId?: string;
  };
  Squads: undefined;
  Fixtures: undefined;
  FixtureEditor: { fixtureId?: string } | undefined;
  SignIn: { email?: string } | undefined;
  SignUp: { email?: string } | undefined;
  ResetPassword: { email?: string } | undefined;
  GuestUpload: undefined;
  SyncStatus: undefined;
  Upgrade: undefined;
  DeleteAccount: undefined;
  Privacy: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging.
    interface RootParamList extends RootStackParamList {}
  }
}
