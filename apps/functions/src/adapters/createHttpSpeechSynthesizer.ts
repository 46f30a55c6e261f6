import type { Language } from '@callega/core/documents';
import pRetry from 'p-retry';

import { assertAudibleSpeech } from '../audio/assertAudibleSpeech';
import type { PcmAudio } from '../audio/PcmAudio';
import { decodeWav } from '../audio/wav';
import type { SpeechSynthesizer } from '../services/SpeechSynthesizer';

/** A candidate may be waiting for the audio, so there is one quick retry. */
const DEFAULT_OPTIONS = { timeoutMs: 10_000, retryCount: 1, retryDelayMs: 200 };
/** Holds the fixed texts of both languages, at about 200 kB each. */
const MAX_CACHED_TEXT_COUNT = 100;

interface HttpSpeechSynthesizerOptions extends Partial<typeof DEFAULT_OPTIONS> {
  /** The full address of the endpoint, which ends in `/v1/audio/speech`. */
  url: string;
  apiKey: string;
  model: string;
  /** The protocol has no language field, so the voice selects the language. */
  voices: Record<Language, string>;
}

export function createHttpSpeechSynthesizer(
  options: HttpSpeechSynthesizerOptions,
): SpeechSynthesizer {
  const { url, apiKey, model, voices, timeoutMs, retryCount, retryDelayMs } = {
    ...DEFAULT_OPTIONS,
    ...options,
  };
  /** Ordered from least to most recently used. Most texts are the same in every call. */
  const audioCache = new Map<string, PcmAudio>();

  async function requestSpeech(input: string, voice: string): Promise<PcmAudio> {
    const response = await fetch(url, {
      method: 'POST',
      headers: { Authorization: `Bearer ${apiKey}`, 'Content-Type': 'application/json' },
      body: JSON.stringify({ model, input, voice, response_format: 'wav' }),
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (!response.ok) {
      throw new Error(
        `The synthesizer responded with status ${response.status}: ${await response.text()}`,
      );
    }
    const [audio] = decodeWav(new Uint8Array(await response.arrayBuffer()));
    assertAudibleSpeech(audio, input);
    return audio;
  }

  function cacheAudio(cacheKey: string, audio: PcmAudio): void {
    audioCache.delete(cacheKey);
    audioCache.set(cacheKey, audio);
    const [oldestKey = cacheKey] = audioCache.keys();
    if (audioCache.size > MAX_CACHED_TEXT_COUNT) audioCache.delete(oldestKey);
  }

  return {
    async synthesizeSpeech(text, language) {
      const cacheKey = `${language}:${text}`;
      const retryOptions = { retries: retryCount, minTimeout: retryDelayMs };
      const audio =
        audioCache.get(cacheKey) ??
        (await pRetry(() => requestSpeech(text, voices[language]), retryOptions));
      cacheAudio(cacheKey, audio);
      return audio;
    },
  };
}
