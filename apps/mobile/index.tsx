import { systemClock } from '@callega/core/dates';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';

import { createNetworkService } from './src/adapters/createNetworkService';
import { createPermissionService } from './src/adapters/createPermissionService';
import { createPushService } from './src/adapters/createPushService';
import { createSubscriptionService } from './src/adapters/createSubscriptionService';
import { initializeFirebase } from './src/adapters/initializeFirebase';
import { createNativeCallService } from './src/adapters/native-call/createNativeCallService';
import { NativeDateTimePicker } from './src/adapters/NativeDateTimePicker';
import { App } from './src/App';
import { routes } from './src/routes';
import type { Services } from './src/services/Services';

const { auth, firestore, functions } = initializeFirebase();
const networkService = createNetworkService();

const services: Services = {
  auth,
  firestore,
  functions,
  networkService,
  storage: AsyncStorage,
  clock: systemClock,
  callService: createNativeCallService({ functions, clock: systemClock, networkService }),
  pushService: createPushService(),
  subscriptionService: createSubscriptionService(firestore),
  permissionService: createPermissionService(),
  DateTimePicker: NativeDateTimePicker,
};

registerRootComponent(() => <App services={services} routes={routes} />);
