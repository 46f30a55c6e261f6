export * from './applyCorrections';
export * from './createRingingCall';
export * from './getRemotePartyName';
