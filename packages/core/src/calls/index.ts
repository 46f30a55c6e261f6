export * from './applyCorrections';
export * from './createRingingCall';
