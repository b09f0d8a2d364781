import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from './src/api/queryClient';
import { sessionStore } from './src/api/session';
import DoubleTapGuard from './src/components/controls/DoubleTapGuard';
import CrashGuard from './src/components/states/CrashGuard';
import Snackbar from './src/components/states/Snackbar';
import SessionGate from './src/navigation/SessionGate';
import { watchDevice } from './src/offline/connection';
import { watchSession } from './src/services/session';
import { layout } from './src/theme/layout';
import { palette } from './src/theme/palette';
import { fontFiles } from './src/theme/fonts';

// The splash stays until the first screen can be drawn, so that no blank page shows in between.
SplashScreen.preventAutoHideAsync();

export default function App() {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const { restored } = sessionStore.useValue();

  useEffect(() => watchSession(), []);
  useEffect(() => watchDevice(), []);

  const ready = restored && (fontsLoaded || Boolean(fontError));
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  return (
    <SafeAreaProvider style={styles.window}>
      <StatusBar style="dark" />
      <QueryClientProvider client={queryClient}>
        <View style={styles.column}>
          <DoubleTapGuard>
            <CrashGuard>
              <SessionGate ready={ready} />
            </CrashGuard>
          </DoubleTapGuard>
          <Snackbar />
        </View>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  window: { backgroundColor: palette.border },
  column: { ...layout.column, flex: 1, backgroundColor: palette.page },
});
