import { NativeDateTimePicker } from '@callega/mobile/src/adapters/NativeDateTimePicker';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { browserLocalPersistence, getReactNativePersistence } from 'firebase/auth';
import { Platform } from 'react-native';

import { DEFAULT_BASE_PORT, LOOPBACK_HOST } from '../shared/ports';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { createDevServices, type DevServices } from './createDevServices';

/** The emulators listen on IPv4 only, and `localhost` can resolve to IPv6. */
function getBackendHost(): string {
  const expoHost =
    Platform.OS === 'web' ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return expoHost === undefined || expoHost === 'localhost' ? LOOPBACK_HOST : expoHost;
}

/** Connects to the stack on the machine that serves this bundle. */
export async function startDevServices(): Promise<DevServices> {
  const isBrowser = Platform.OS === 'web';
  const services = await createDevServices({
    host: getBackendHost(),
    basePort: Number(process.env.EXPO_PUBLIC_BASE_PORT ?? DEFAULT_BASE_PORT),
    storage: AsyncStorage,
    persistence: isBrowser ? browserLocalPersistence : getReactNativePersistence(AsyncStorage),
    DateTimePicker: isBrowser ? BrowserDateTimePicker : NativeDateTimePicker,
  });
  // Browser tests control the fakes through this global.
  Object.assign(globalThis, { callegaDev: services });
  return services;
}
