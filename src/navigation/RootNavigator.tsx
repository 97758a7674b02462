import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import { isRefusalActive } from '../features/auth/age';
import { AgeRefusalScreen } from '../features/auth/AgeRefusalScreen';
import { SignInCodeScreen } from '../features/auth/SignInCodeScreen';
import { SignInEmailScreen } from '../features/auth/SignInEmailScreen';
import { WelcomeScreen } from '../features/auth/WelcomeScreen';
import { DownloadsScreen } from '../features/downloads/DownloadsScreen';
import { GeneratingScreen } from '../features/generating/GeneratingScreen';
import { HelpScreen } from '../features/help/HelpScreen';
import { HomeScreen } from '../features/home/HomeScreen';
import { NewSongScreen } from '../features/newSong/NewSongScreen';
import { PlansScreen } from '../features/plans/PlansScreen';
import { PlayerScreen } from '../features/player/PlayerScreen';
import { PlaylistScreen } from '../features/playlists/PlaylistScreen';
import { QuizScreen } from '../features/quiz/QuizScreen';
import { ReportScreen } from '../features/report/ReportScreen';
import { LicencesScreen } from '../features/settings/LicencesScreen';
import { PrivacyScreen } from '../features/settings/PrivacyScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { SharedSongScreen } from '../features/sharing/SharedSongScreen';
import { SourcesScreen } from '../features/sources/SourcesScreen';
import { StemsScreen } from '../features/stems/StemsScreen';
import { useAppSelector } from '../store/hooks';
import { selectIsSignedIn } from '../store/sessionSlice';
import { ANIMATION_DURATION_MS } from '../theme';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

// These slide up but stay cards: an iOS modal would cover the toast.
const SLIDE_UP = {
  animation: 'slide_from_bottom',
  gestureDirection: 'vertical',
  animationDuration: ANIMATION_DURATION_MS,
} as const;

function renderSignedInScreens(isMotionReduced: boolean) {
  return (
    <>
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="Playlist" component={PlaylistScreen} />
      <Stack.Screen name="Downloads" component={DownloadsScreen} />
      <Stack.Screen name="Help" component={HelpScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="Licences" component={LicencesScreen} />
      <Stack.Screen name="Stems" component={StemsScreen} />
      <Stack.Screen name="Sources" component={SourcesScreen} />
      <Stack.Group screenOptions={isMotionReduced ? undefined : SLIDE_UP}>
        <Stack.Screen name="NewSong" component={NewSongScreen} />
        <Stack.Screen name="Generating" component={GeneratingScreen} />
        <Stack.Screen name="Player" component={PlayerScreen} />
        <Stack.Screen name="SharedSong" component={SharedSongScreen} />
        <Stack.Screen name="Report" component={ReportScreen} />
        <Stack.Screen name="Plans" component={PlansScreen} />
        <Stack.Screen name="Quiz" component={QuizScreen} />
      </Stack.Group>
    </>
  );
}

function renderSignedOutScreens(isRefused: boolean) {
  if (isRefused) {
    return <Stack.Screen name="AgeRefusal" component={AgeRefusalScreen} />;
  }
  return (
    <>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignInEmail" component={SignInEmailScreen} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
    </>
  );
}

export function RootNavigator() {
  const isMotionReduced = useReducedMotion();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const refusal = useAppSelector(state => state.ageGate.refusal);
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'fade' : 'default',
      }}
    >
      {isSignedIn
        ? renderSignedInScreens(isMotionReduced)
        : renderSignedOutScreens(
            isRefusalActive(refusal, new Date().getFullYear()),
          )}
    </Stack.Navigator>
  );
}
