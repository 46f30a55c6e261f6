import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { RING_ALL_MEMBERS_DELAY_MS, RING_TIMEOUT_MS } from '@callega/core/api';
import { type Language, MAX_RECORDING_DURATION_MS } from '@callega/core/documents';

import { readNotice } from './readNotice';
import type { GatewaySettings } from './settings';

const TEMPLATE_DIRECTORY = path.join(import.meta.dirname, '../config');

function fillPlaceholders(template: string, values: Record<string, unknown>): string {
  return template.replace(/\{\{(\w+)\}\}/g, (placeholder, name: string) => {
    if (!(name in values)) throw new Error(`Unknown placeholder ${placeholder}`);
    return String(values[name]);
  });
}

/** The files hold secrets, so only their owner and group may read them. */
async function writePrivateFile(filePath: string, content: string | Buffer): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, content, { mode: 0o640 });
}

/** Writes the configuration of Kamailio, rtpengine and coturn, with the recording notices. */
export async function writeConfiguration(
  settings: GatewaySettings,
  outputDirectory: string,
): Promise<void> {
  const noticeDirectory = path.resolve(outputDirectory, 'notices');
  const notices: Record<Language, Buffer> = {
    en: await readNotice(settings.NOTICE_FILE_EN),
    nl: await readNotice(settings.NOTICE_FILE_NL),
  };
  for (const [language, notice] of Object.entries(notices)) {
    await writePrivateFile(path.join(noticeDirectory, `${language}.wav`), notice);
  }

  const values = {
    ...settings,
    NOTICE_DIRECTORY: noticeDirectory,
    RING_TIMEOUT_MS,
    RING_ALL_MEMBERS_DELAY_SEC: RING_ALL_MEMBERS_DELAY_MS / 1000,
    MAX_CALL_DURATION_SEC: MAX_RECORDING_DURATION_MS / 1000,
  };
  const entryPaths = await readdir(TEMPLATE_DIRECTORY, { recursive: true });
  for (const templatePath of entryPaths.filter((entryPath) => /\.(cfg|conf)$/.test(entryPath))) {
    const template = await readFile(path.join(TEMPLATE_DIRECTORY, templatePath), 'utf8');
    await writePrivateFile(
      path.join(outputDirectory, templatePath),
      fillPlaceholders(template, values),
    );
  }
}
