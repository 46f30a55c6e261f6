import { getDurationMs, type PcmAudio } from '@callega/functions/src/audio/PcmAudio';
import { encodeWav } from '@callega/functions/src/audio/wav';

import type { CannedTranscript, CannedTurn } from '../../fakes/functions/cannedTranscripts';
import { synthesizeVoice } from '../../fakes/functions/synthesizeVoice';
import { type CallScript, parseScriptLines } from '../../shared/callScript';

const PAUSE_MS = 600;
const MIN_DURATION_MS = 3000;
const SILENCE_SAMPLE_RATE = 8000;

type SpokenLine = CannedTurn & { audio: PcmAudio };

export interface Recording {
  /** A WAV file with the recruiter on channel 0 and the remote party on channel 1. */
  wavBytes: Uint8Array;
  durationMs: number;
  transcript: CannedTranscript;
}

async function speakLines(script: CallScript): Promise<SpokenLine[]> {
  const spokenLines: SpokenLine[] = [];
  for (const line of parseScriptLines(script.text)) {
    const audio = await synthesizeVoice(line.text, script.language, line.speaker);
    const startMs = (spokenLines.at(-1)?.endMs ?? 0) + PAUSE_MS;
    spokenLines.push({ ...line, audio, startMs, endMs: startMs + Math.ceil(getDurationMs(audio)) });
  }
  return spokenLines;
}

function mixChannel(lines: SpokenLine[], sampleRate: number, durationMs: number): PcmAudio {
  const samples = new Int16Array(Math.ceil((durationMs * sampleRate) / 1000));
  for (const { audio, startMs } of lines) {
    samples.set(audio.samples, Math.floor((startMs * sampleRate) / 1000));
  }
  return { sampleRate, samples };
}

/** Speaks `script` into a two-channel recording. A script without lines gives silence. */
export async function renderRecording(script: CallScript): Promise<Recording> {
  const spokenLines = await speakLines(script);
  const sampleRate = spokenLines[0]?.audio.sampleRate ?? SILENCE_SAMPLE_RATE;
  const durationMs = Math.max(MIN_DURATION_MS, (spokenLines.at(-1)?.endMs ?? 0) + PAUSE_MS);
  const channels = ['user', 'remote'].map((speaker) => {
    const speakerLines = spokenLines.filter((line) => line.speaker === speaker);
    return mixChannel(speakerLines, sampleRate, durationMs);
  });
  const turns = spokenLines.map(({ audio, ...turn }) => turn);
  return {
    wavBytes: encodeWav(channels),
    durationMs,
    transcript: { language: script.language, turns },
  };
}
