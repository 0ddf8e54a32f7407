import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import ServerOff from 'lucide-react-native/icons/server-off';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Shell } from '@/components/navigation/shell';
import { ErrorBoundary } from '@/components/patterns/error-boundary';
import { Placeholder } from '@/components/patterns/placeholder';
import { SheetHost } from '@/components/patterns/sheet-host';
import { Toasts } from '@/components/patterns/toasts';
import { SyncPrompts } from '@/components/sync/sync-prompts';
import { API_URL_MISSING } from '@/lib/api-address';
import { colors } from '@/lib/theme';
import { DraftsProvider } from '@/providers/drafts';
import { GradesProvider } from '@/providers/grades';
import { RecordsProvider } from '@/providers/records';
import { SessionProvider, useSession, useUser } from '@/providers/session';
import SignInScreen from '@/screens/sign-in';

void SplashScreen.preventAutoHideAsync();

function SignedIn(): ReactNode {
  return (
    <RecordsProvider key={useUser().id}>
      <GradesProvider>
        <DraftsProvider>
          <SheetHost>
            <Shell />
            <SyncPrompts />
          </SheetHost>
        </DraftsProvider>
      </GradesProvider>
    </RecordsProvider>
  );
}

function Gate(): ReactNode {
  const { status } = useSession();
  const [fontsLoaded, fontError] = useFonts({ Inter_400Regular, Inter_600SemiBold, JetBrainsMono_500Medium });
  const ready = status !== 'loading' && (fontsLoaded || !!fontError);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  if (API_URL_MISSING) {
    return (
      <Placeholder
        icon={ServerOff}
        title="This build has no server address"
        text="Ask whoever supplied the app to build it again with EXPO_PUBLIC_API_URL set."
      />
    );
  }
  if (status === 'signed-in') return <SignedIn />;
  return (
    <SheetHost>
      <SignInScreen />
    </SheetHost>
  );
}

export function App(): ReactNode {
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.page }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="light" />
          <ErrorBoundary>
            <SessionProvider>
              <Gate />
            </SessionProvider>
          </ErrorBoundary>
          <Toasts />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
