export * from './clock';
export * from './localDate';
export * from './timeZone';
