import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { ErrorBoundary } from '@/src/components';
import { onUncaughtError } from '@/src/device/uncaughtErrors';
import { noteError } from '@/src/diagnostics';
import { FONT_FILES } from '@/src/fonts';
import { SessionProvider } from '@/src/hooks/session';
import { colours } from '@/src/theme';
import { SessionSwitch } from './shell/SessionSwitch';
import { UpdateOffer } from './shell/UpdateOffer';

onUncaughtError(noteError);

export function App({ services }) {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={{ backgroundColor: colours.ground }}>
      <StatusBar style="light" />
      <UpdateOffer />
      <ErrorBoundary>
        <SessionProvider services={services}>
          {(fontsLoaded || fontError) && <SessionSwitch />}
        </SessionProvider>
      </ErrorBoundary>
    </SafeAreaProvider>
  );
}
