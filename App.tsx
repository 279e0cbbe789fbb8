import Ionicons from '@expo/vector-icons/Ionicons';
import { DancingScript_700Bold } from '@expo-google-fonts/dancing-script/700Bold';
import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashBoundary } from './src/components/CrashBoundary';
import { Overlays } from './src/components/overlay/Overlays';
import { SessionSwitch } from './src/navigation/SessionSwitch';
import { DAY, GREETING_FONT, NIGHT, PaletteContext } from './src/theme';

export function App(): ReactElement {
  const palette = useColorScheme() === 'dark' ? NIGHT : DAY;
  // A font that fails to load spoils the look, but must not keep anyone from their logs.
  const [fontsLoaded, fontError] = useFonts({ ...Ionicons.font, [GREETING_FONT]: DancingScript_700Bold });
  const ready = fontsLoaded || fontError !== null;
  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <PaletteContext value={palette}>
          <StatusBar style="light" />
          <CrashBoundary>{ready && <SessionSwitch />}</CrashBoundary>
          <Overlays />
        </PaletteContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
