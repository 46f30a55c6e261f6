import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { SessionProvider } from './modules/auth/SessionProvider';
import type { Services } from './services/Services';
import { ServicesContext } from './services/ServicesContext';
import { fontAssets } from './theme';

// RootLayout hides the splash screen once the session is restored.
void preventAutoHideAsync();

interface AppProps {
  services: Services;
  routes: ComponentProps<typeof ExpoRoot>['context'];
  /** Rendered above all screens. */
  children?: ReactNode;
}

export function App({ services, routes, children }: AppProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  if (!areFontsLoaded && fontError === null) return null;

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <SessionProvider>
              <ExpoRoot context={routes} />
            </SessionProvider>
            {children}
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
