import { FUNCTIONS_REGION } from '@callega/core/api';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import type { Services } from '../services/Services';
import { readFirebaseOptions } from './readFirebaseOptions';

export function initializeFirebase(): Pick<Services, 'auth' | 'firestore' | 'functions'> {
  const app = initializeApp(readFirebaseOptions());
  return {
    auth: initializeAuth(app, { persistence: getReactNativePersistence(AsyncStorage) }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
