/** Replaces compatibility characters and removes invisible ones, which would evade a pattern. */
export function normalizeText(text: string): string {
  return text.normalize('NFKC').replace(/\p{Cf}/gu, '');
}
