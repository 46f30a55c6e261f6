/** Replaces compatibility characters and removes invisible ones, which would evade a pattern. */
export function normalizeText(text: string): string {
  return text.normalize('NFKC').replace(/\p{Cf}/gu, '');
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
