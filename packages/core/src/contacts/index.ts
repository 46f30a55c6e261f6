export * from './formatPhoneNumber';
export * from './getFirstName';
export * from './phoneNumbers';
export * from './searchContacts';
export * from './searchKey';
