/** The functions of expo-callkit-telecom, which covers CallKit and Android Telecom. */
export type CallKitTelecom = typeof import('expo-callkit-telecom');

/** For requests whose failure must not end the call, such as a ring that Do Not Disturb blocks. */
export function logNativeError(error: unknown): void {
  console.warn('A native call request failed', error);
}
