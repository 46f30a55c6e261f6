import { mkdir, readdir, readFile, rm, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, onTestFinished, test, vi } from 'vitest';

import { buildPcap, SOURCE_ADDRESS } from '../../tests/support/pcap';
import { createTemporaryDirectory } from '../../tests/support/temporaryDirectory';
import { collectRecordings } from './collectRecordings';

const MEMBER_PORT = 10_002;
const TRUNK_PORT = 10_004;
const OFFER = `SDP mode: offer\n\nv=0\r\nm=audio ${TRUNK_PORT} RTP/AVP 8\r\n`;
const ANSWER = `\nLabel: org-1:call-1:1800000000000\n\nv=0\r\nm=audio ${MEMBER_PORT} UDP/TLS/RTP/SAVPF 8\r\n`;
const AUDIO_START = '\n\naudioStartsAtMs:1800000003000\n';

const PCAP = buildPcap(
  [MEMBER_PORT, TRUNK_PORT].map((destinationPort) => ({
    receivedAtMs: 0,
    destinationPort,
    payload: Buffer.alloc(0),
  })),
);

/** Writes one recording as rtpengine does. An unfinished one has its metadata file in tmp/. */
async function createRecording(metadata: string, { isFinished = true } = {}) {
  const directory = await createTemporaryDirectory();
  for (const name of ['metadata', 'pcaps', 'tmp']) await mkdir(path.join(directory, name));
  const metadataPath = path.join(
    directory,
    isFinished ? 'metadata/rtpengine-meta-a.b.txt' : 'tmp/rtpengine-meta-a.b.tmp',
  );
  const pcapPath = path.join(directory, 'pcaps/a.b.pcap');
  await writeFile(metadataPath, metadata);
  await writeFile(pcapPath, PCAP);

  async function listFiles() {
    const entries = await readdir(directory, { recursive: true });
    return entries.filter((entry) => entry.includes('/'));
  }

  return { directory, metadataPath, pcapPath, listFiles };
}

async function collectEntries(directory: string) {
  const entries = [];
  await collectRecordings(directory, {
    async enqueueRecording({ filePath, ...entry }) {
      entries.push({ ...entry, pcap: await readFile(filePath) });
      await rm(filePath);
    },
  });
  return entries;
}

test('moves an answered call to the upload queue, with the end of its notice', async () => {
  const { directory, listFiles } = await createRecording(OFFER + ANSWER + AUDIO_START);

  expect(await collectEntries(directory)).toMatchObject([
    { orgId: 'org-1', callId: 'call-1', format: 'pcap', audioStartsAtMs: 1_800_000_003_000 },
  ]);
  expect(await listFiles()).toEqual([]);
});

test("labels the member's packets as channel 0 and the trunk's as channel 1", async () => {
  const { directory } = await createRecording(OFFER + ANSWER + AUDIO_START);

  const [{ pcap }] = await collectEntries(directory);

  const [firstPortOffset, secondPortOffset] = [62, 106];
  expect([pcap.readUInt16BE(firstPortOffset), pcap.readUInt16BE(secondPortOffset)]).toEqual([0, 1]);
});

test("erases the parties' IP addresses", async () => {
  const { directory } = await createRecording(OFFER + ANSWER + AUDIO_START);

  const [{ pcap }] = await collectEntries(directory);

  expect([PCAP.includes(SOURCE_ADDRESS), pcap.includes(SOURCE_ADDRESS)]).toEqual([true, false]);
});

test('deletes the recording of an unanswered call', async () => {
  const { directory, listFiles } = await createRecording(OFFER);

  expect(await collectEntries(directory)).toEqual([]);
  expect(await listFiles()).toEqual([]);
});

test('leaves a call in progress alone', async () => {
  const { directory, listFiles } = await createRecording(OFFER + ANSWER, { isFinished: false });

  expect(await collectEntries(directory)).toEqual([]);
  expect(await listFiles()).toHaveLength(2);
});

test('recovers a call during which rtpengine stopped, from after the longest notice', async () => {
  const { directory, pcapPath } = await createRecording(OFFER + ANSWER, { isFinished: false });
  await utimes(pcapPath, 0, 0);

  expect(await collectEntries(directory)).toMatchObject([
    { callId: 'call-1', audioStartsAtMs: 1_800_000_012_000 },
  ]);
});

test('keeps a recording that could not be enqueued for the next run', async () => {
  const { directory } = await createRecording(OFFER + ANSWER + AUDIO_START);
  const logError = vi.spyOn(console, 'error').mockReturnValue();
  onTestFinished(() => logError.mockRestore());

  await collectRecordings(directory, {
    enqueueRecording: () => Promise.reject(new Error('ENOSPC')),
  });

  expect(logError).toHaveBeenCalledWith(expect.stringContaining('ENOSPC'));
  expect(await collectEntries(directory)).toMatchObject([{ callId: 'call-1' }]);
});

test.each([true, false])(
  'removes a metadata file that has no pcap when isFinished is %s',
  async (isFinished) => {
    const recording = await createRecording(OFFER + ANSWER, { isFinished });
    await rm(recording.pcapPath);
    await utimes(recording.metadataPath, 0, 0);

    await collectEntries(recording.directory);

    expect(await recording.listFiles()).toEqual([]);
  },
);

test('keeps the metadata file of a new call whose pcap does not exist yet', async () => {
  const { directory, pcapPath, listFiles } = await createRecording(OFFER, { isFinished: false });
  await rm(pcapPath);

  await collectEntries(directory);

  expect(await listFiles()).toHaveLength(1);
});

test('finds nothing before rtpengine has created its directories', async () => {
  expect(await collectEntries(await createTemporaryDirectory())).toEqual([]);
});
