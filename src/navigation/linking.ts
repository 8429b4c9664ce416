import type { LinkingOptions } from '@react-navigation/native';

import type { RootStackParamList } from './routes';

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['evensides://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Pick: '',
          Matches: 'matches',
          Players: 'players',
          Stats: 'stats',
          Settings: 'settings',
        },
      },
      TeamBoard: 'teams',
      PastMatch: 'past-match',
      MatchDetail: 'matches/:matchId',
      LateChange: 'matches/:matchId/late-change',
      EmailTeamSheet: 'matches/:matchId/email',
      PasteList: 'paste-list',
      PlayerEditor: 'edit-player',
      PlayerDetail: 'players/:playerId',
      HeadToHead: 'players/:playerId/:relation/:otherPlayerId',
      Squads: 'squads',
      Fixtures: 'fixtures',
      FixtureEditor: 'edit-fixture',
      SignIn: 'sign-in',
      SignUp: 'sign-up',
      ResetPassword: 'reset-password',
      GuestUpload: 'upload',
      SyncStatus: 'sync',
      Upgrade: 'upgrade',
      DeleteAccount: 'delete-account',
      Privacy: 'privacy',
    },
  },
};
