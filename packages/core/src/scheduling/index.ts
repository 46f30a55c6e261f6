export * from './callingWindow';
export * from './dailyLimit';
export * from './getNextAttempt';
export * from './taskAttempts';
