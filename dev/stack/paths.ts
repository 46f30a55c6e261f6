import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '../..');

/** Each base port has its own data, so that several `npm run dev` stacks can run at once. */
export function getDataDirectory(basePort: number): string {
  return path.join(REPOSITORY_DIRECTORY, '.data', String(basePort));
}
