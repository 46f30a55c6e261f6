import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { labelChannels } from './labelChannels';
import { parseRecordingMetadata } from './parseRecordingMetadata';
import type { Uploader } from './uploader';

type RecordingQueue = Pick<Uploader, 'enqueueRecording'>;

const METADATA_FILE_NAME = /^rtpengine-meta-(.+)\.txt$/;

async function collectRecording(
  recordingDirectory: string,
  metadataFileName: string,
  queue: RecordingQueue,
): Promise<void> {
  const pcapFileName = metadataFileName.replace(METADATA_FILE_NAME, '$1.pcap');
  const pcapPath = path.join(recordingDirectory, 'pcaps', pcapFileName);
  const metadataPath = path.join(recordingDirectory, 'metadata', metadataFileName);

  const metadata = parseRecordingMetadata(await readFile(metadataPath, 'utf8'));
  if (metadata) {
    const { memberPorts, audioStartsAtMs, ...callKey } = metadata;
    const pcap = await readFile(pcapPath);
    labelChannels(pcap, memberPorts);
    // The original stays intact until the copy is in the spool, so a crash loses nothing.
    const filePath = `${pcapPath}.labelled`;
    await writeFile(filePath, pcap);
    await queue.enqueueRecording({
      ...callKey,
      format: 'pcap',
      filePath,
      // A time after the end of the call discards all of its audio.
      audioStartsAtMs: audioStartsAtMs ?? Date.now(),
    });
  }
  await rm(metadataPath);
  await rm(pcapPath, { force: true });
}

/**
 * Enqueues each recording that rtpengine has finished, which it signals by moving the metadata
 * file into place, and deletes those of unanswered calls. A failed one stays for the next run.
 */
export async function collectRecordings(
  recordingDirectory: string,
  queue: RecordingQueue,
): Promise<void> {
  const fileNames = await readdir(path.join(recordingDirectory, 'metadata'));
  for (const fileName of fileNames.filter((name) => METADATA_FILE_NAME.test(name))) {
    try {
      await collectRecording(recordingDirectory, fileName, queue);
    } catch (error) {
      console.error(`Collecting ${fileName} failed: ${String(error)}`);
    }
  }
}
