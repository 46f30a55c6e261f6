import type { Clock } from '@callega/core/dates';
import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import type { ComponentType } from 'react';

import type { CallService } from './CallService';
import type { DateTimePickerProps } from './DateTimePicker';
import type { KeyValueStorage } from './KeyValueStorage';
import type { NetworkService } from './NetworkService';
import type { PermissionService } from './PermissionService';
import type { PushService } from './PushService';
import type { SubscriptionService } from './SubscriptionService';

/** Everything that an entry point hands to the app. */
export interface Services {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  storage: KeyValueStorage;
  clock: Clock;
  callService: CallService;
  pushService: PushService;
  subscriptionService: SubscriptionService;
  permissionService: PermissionService;
  networkService: NetworkService;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
