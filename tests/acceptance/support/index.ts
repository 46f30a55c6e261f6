// Importing this module gives each test an empty phone and a new organization. The clock starts on
// Tuesday 12 January 2027 at 10:00 in Amsterdam.
export * from '../../jest/userActions';
export * from './app';
export * from './backend';
export * from './findTopRow';
export * from './flows';
export * from './pickTime';
export * from './seed';
