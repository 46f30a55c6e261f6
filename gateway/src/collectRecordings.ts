import { statSync } from 'node:fs';
import { readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { labelChannels } from './labelChannels';
import { parseRecordingMetadata } from './parseRecordingMetadata';
import type { Uploader } from './uploader';

type RecordingQueue = Pick<Uploader, 'enqueueRecording'>;

interface RecordingFiles {
  metadataPath: string;
  pcapPath: string;
}

const METADATA_FILE_NAME = /^rtpengine-meta-(.+)\.(txt|tmp)$/;

/** Even a call on hold writes RTCP more often than this. */
const INTERRUPTION_TIMEOUT_MS = 15 * 60 * 1000;

/** Throws for a permission error, which existsSync would report as a missing recording. */
function pathExists(filePath: string): boolean {
  return statSync(filePath, { throwIfNoEntry: false }) !== undefined;
}

async function listRecordings(directory: string, subdirectory: string): Promise<RecordingFiles[]> {
  // rtpengine creates its directories when it first starts.
  if (!pathExists(path.join(directory, subdirectory))) return [];
  const fileNames = await readdir(path.join(directory, subdirectory));
  return fileNames
    .filter((fileName) => METADATA_FILE_NAME.test(fileName))
    .map((fileName) => ({
      metadataPath: path.join(directory, subdirectory, fileName),
      pcapPath: path.join(directory, 'pcaps', fileName.replace(METADATA_FILE_NAME, '$1.pcap')),
    }));
}

/** rtpengine renames the metadata file to .txt when the call ends, unless it is stopped first. */
async function hasCallEnded({ metadataPath, pcapPath }: RecordingFiles): Promise<boolean> {
  if (metadataPath.endsWith('.txt')) return true;
  const { mtimeMs } = await stat(pathExists(pcapPath) ? pcapPath : metadataPath);
  return Date.now() - mtimeMs > INTERRUPTION_TIMEOUT_MS;
}

async function collectRecording(
  { metadataPath, pcapPath }: RecordingFiles,
  queue: RecordingQueue,
): Promise<void> {
  const metadata = parseRecordingMetadata(await readFile(metadataPath, 'utf8'));
  if (metadata && pathExists(pcapPath)) {
    const { memberPorts, ...entry } = metadata;
    const pcap = await readFile(pcapPath);
    labelChannels(pcap, memberPorts);
    // The original stays intact until the copy is in the spool, so a crash loses nothing.
    const filePath = `${pcapPath}.labelled`;
    await writeFile(filePath, pcap);
    await queue.enqueueRecording({ ...entry, format: 'pcap', filePath });
  }
  // The audio goes first, because only its metadata file leads a later run to it.
  await rm(pcapPath, { force: true });
  await rm(metadataPath);
}

/**
 * Enqueues the recording of each call that has ended, and deletes those of unanswered calls. A
 * recording that fails stays for the next run.
 */
export async function collectRecordings(directory: string, queue: RecordingQueue): Promise<void> {
  const recordings = [
    ...(await listRecordings(directory, 'metadata')),
    ...(await listRecordings(directory, 'tmp')),
  ];
  for (const recording of recordings) {
    try {
      if (await hasCallEnded(recording)) await collectRecording(recording, queue);
    } catch (error) {
      console.error(`Collecting ${recording.pcapPath} failed: ${String(error)}`);
    }
  }
}
