/** The bytes are not audio in a supported format, so decoding them again cannot succeed. */
export class InvalidAudioError extends Error {
  override name = 'InvalidAudioError';
}
