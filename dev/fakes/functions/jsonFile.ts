import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';

/** Returns null when `filePath` does not exist. */
export function readJsonFile<Value>(filePath: string): Value | null {
  return existsSync(filePath) ? (JSON.parse(readFileSync(filePath, 'utf8')) as Value) : null;
}

/** Replaces the file atomically, so that another process never reads a partial value. */
export function writeJsonFile(filePath: string, value: unknown): void {
  writeFileSync(`${filePath}.tmp`, JSON.stringify(value));
  renameSync(`${filePath}.tmp`, filePath);
}
