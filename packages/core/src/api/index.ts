export * from './callables';
export * from './gateway';
export * from './notifications';
export * from './provisioning';
export * from './refusals';
export * from './signIn';
