import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { DeleteAccountScreen } from '@/screens/account/DeleteAccountScreen';
import { GuestUploadScreen } from '@/screens/account/GuestUploadScreen';
import { ResetPasswordScreen } from '@/screens/account/ResetPasswordScreen';
import { SignInScreen } from '@/screens/account/SignInScreen';
import { SignUpScreen } from '@/screens/account/SignUpScreen';
import { SyncStatusScreen } from '@/screens/account/SyncStatusScreen';
import { TeamBoardScreen } from '@/screens/board/TeamBoardScreen';
import { FixtureEditorScreen } from '@/screens/fixtures/FixtureEditorScreen';
import { FixturesScreen } from '@/screens/fixtures/FixturesScreen';
import { LateChangeScreen } from '@/screens/lateChange/LateChangeScreen';
import { MatchDetailScreen } from '@/screens/matchDetail/MatchDetailScreen';
import { PastMatchScreen } from '@/screens/pastMatch/PastMatchScreen';
import { PasteListScreen } from '@/screens/pasteList/PasteListScreen';
import { PlayerEditorScreen } from '@/screens/players/PlayerEditorScreen';
import { PrivacyScreen } from '@/screens/settings/PrivacyScreen';
import { EmailTeamSheetScreen } from '@/screens/sharing/EmailTeamSheetScreen';
import { SquadsScreen } from '@/screens/squads/SquadsScreen';
import { HeadToHeadScreen } from '@/screens/stats/HeadToHeadScreen';
import { PlayerDetailScreen } from '@/screens/stats/PlayerDetailScreen';
import { UpgradeScreen } from '@/screens/upgrade/UpgradeScreen';

import type { RootStackParamList } from './routes';
import { stackPresentation } from './stackPresentation';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** The full-screen back swipe of iOS 26 would intercept a drag of a player or a rating slider. */
const HORIZONTAL_DRAG_OPTIONS = { fullScreenGestureEnabled: false };

export function RootNavigator() {
  const { presentation, screenLayout } = stackPresentation;
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, presentation }}
      screenLayout={screenLayout}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen
        name="TeamBoard"
        component={TeamBoardScreen}
        options={HORIZONTAL_DRAG_OPTIONS}
      />
      <Stack.Screen name="LateChange" component={LateChangeScreen} />
      <Stack.Screen name="MatchDetail" component={MatchDetailScreen} />
      <Stack.Screen name="PastMatch" component={PastMatchScreen} />
      <Stack.Screen name="EmailTeamSheet" component={EmailTeamSheetScreen} />
      <Stack.Screen
        name="PasteList"
        component={PasteListScreen}
        options={HORIZONTAL_DRAG_OPTIONS}
      />
      <Stack.Screen
        name="PlayerEditor"
        component={PlayerEditorScreen}
        options={HORIZONTAL_DRAG_OPTIONS}
      />
      <Stack.Screen name="PlayerDetail" component={PlayerDetailScreen} />
      <Stack.Screen name="HeadToHead" component={HeadToHeadScreen} />
      <Stack.Screen name="Squads" component={SquadsScreen} />
      <Stack.Screen name="Fixtures" component={FixturesScreen} />
      <Stack.Screen name="FixtureEditor" component={FixtureEditorScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      <Stack.Screen name="GuestUpload" component={GuestUploadScreen} />
      <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
      <Stack.Screen name="Upgrade" component={UpgradeScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </Stack.Navigator>
  );
}
