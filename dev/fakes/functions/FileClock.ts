import path from 'node:path';

import type { Clock } from '@callega/core/dates';

import { readJsonFile, writeJsonFile } from './jsonFile';

/** System time plus an offset. The offset is a file, so that every process shares it. */
export class FileClock implements Clock {
  private readonly filePath: string;

  constructor(dataDirectory: string) {
    this.filePath = path.join(dataDirectory, 'clock-offset.json');
  }

  now(): Date {
    return new Date(Date.now() + this.getOffsetMs());
  }

  getOffsetMs(): number {
    return readJsonFile<number>(this.filePath) ?? 0;
  }

  setOffsetMs(offsetMs: number): void {
    writeJsonFile(this.filePath, offsetMs);
  }
}
