import path from 'node:path';

import { createDevServices, type DevServices } from '@callega/dev/mobile/createDevServices';
import { LOOPBACK_HOST } from '@callega/dev/shared/ports';
import { NativeDateTimePicker } from '@callega/mobile/src/adapters/NativeDateTimePicker';
import { App } from '@callega/mobile/src/App';
import { createSessionController } from '@callega/mobile/src/modules/auth/sessionController';
import { afterEach, beforeEach } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup, render } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { getReactNativePersistence } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';

import { findButton } from '../../jest/userActions';
import { basePort, organization, setUpOrganization, tearDownOrganization } from './backend';

const ROUTES_DIRECTORY = path.join(__dirname, '../../../apps/mobile/app');

// The SDK warns about each refused commit, including one that is in flight when the app quits.
setLogLevel('error');

/** The services of the running app, with the controls of the simulated phone. */
export let services: DevServices;

function createServices() {
  return createDevServices({
    host: LOOPBACK_HOST,
    basePort,
    storage: AsyncStorage,
    persistence: getReactNativePersistence(AsyncStorage),
    DateTimePicker: NativeDateTimePicker,
  });
}

function renderApp() {
  return render(<App services={services} routes={getMockContext(ROUTES_DIRECTORY)} />);
}

export async function launchApp() {
  services = await createServices();
  await renderApp();
}

/** Launches the app with a session for `userId`, without the sign-in screens, and waits for Today. */
export async function signIn(userId = organization.adminId) {
  services = await createServices();
  // The Auth emulator accepts plain JSON as a custom token.
  await createSessionController(services).signIn(JSON.stringify({ uid: userId }));
  await renderApp();
  await findButton('Settings');
}

async function quitApp() {
  await cleanup();
  await services.dispose();
}

/** Keeps only the phone's storage. */
export async function restartApp() {
  await quitApp();
  await launchApp();
}

/** Changes the phone's network state or permissions. */
export function setDeviceSettings(settings: object) {
  return act(() => services.deviceSettings.setState(settings));
}

beforeEach(async () => {
  // Server events update the screen at any time, so they cannot be wrapped in act.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await AsyncStorage.clear();
  await setUpOrganization();
});

afterEach(async () => {
  await tearDownOrganization();
  await quitApp();
});
