export * from './formatPhoneNumber';
export * from './phoneNumbers';
export * from './searchKey';
