export function getFirstName(name: string): string {
  return name.trim().replace(/\s.*/s, '');
}
