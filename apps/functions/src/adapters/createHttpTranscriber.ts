import type { Language } from '@callega/core/documents';
import pRetry from 'p-retry';
import { z } from 'zod';

import { resampleAudio } from '../audio/resample';
import { encodeWav } from '../audio/wav';
import type { Transcriber, Transcription, TranscriptionRequest } from '../services/Transcriber';

const WHISPER_SAMPLE_RATE = 16_000;

/** whisper.cpp and OpenAI's protocol name the language; other servers return its code. */
const LANGUAGES: Record<string, Language> = { en: 'en', english: 'en', nl: 'nl', dutch: 'nl' };

/** Descriptions of sound, such as "[BLANK_AUDIO]", "(muziek)" and "*coughs*". */
const SOUND_ANNOTATION = /\[[^\]]*\]|\*[^*]*\*|^\s*\([^)]*\)\s*$|♪/g;
/** Whisper was trained on subtitles, and emits their credits for unintelligible audio. */
const SUBTITLE_CREDIT = /amara\.org|^(ondertiteld door|ondertiteling|subtitles by|tv gelderland)/i;

const DEFAULT_OPTIONS = { timeoutMs: 120_000, retryCount: 2, retryDelayMs: 1000 };

interface HttpTranscriberOptions extends Partial<typeof DEFAULT_OPTIONS> {
  /** The full address of the endpoint, which ends in `/v1/audio/transcriptions`. */
  url: string;
  /** Sent as a bearer token, for a reverse proxy: whisper.cpp itself has no authentication. */
  apiKey?: string;
}

const responseSchema = z.object({
  language: z.string(),
  segments: z.array(z.object({ start: z.number(), end: z.number(), text: z.string() })),
});

function createForm({ audio, language }: TranscriptionRequest): FormData {
  const wav = encodeWav([resampleAudio(audio, WHISPER_SAMPLE_RATE)]);
  const form = new FormData();
  form.set('file', new Blob([wav], { type: 'audio/wav' }), 'audio.wav');
  // whisper.cpp assumes English when the field is absent.
  form.set('language', language ?? 'auto');
  form.set('response_format', 'verbose_json');
  // By default whisper.cpp splits segments at 60 characters, also inside a word.
  form.set('max_len', '10000');
  // By default whisper.cpp runs its encoder a second time, to report language probabilities.
  form.set('no_language_probabilities', 'true');
  return form;
}

function parseTranscription(body: string): Transcription {
  const response = JSON.parse(body) as { error?: unknown } | null;
  const result = responseSchema.safeParse(response);
  if (!result.success) {
    // whisper.cpp reports some failures as status 200 with `error`. Other fields can hold speech.
    const detail = JSON.stringify(response?.error) ?? z.prettifyError(result.error);
    throw new Error(`The transcriber returned no segments: ${detail}`);
  }
  const segments = result.data.segments
    .map(({ start, end, text }) => ({
      startMs: Math.round(start * 1000),
      endMs: Math.round(end * 1000),
      text: text.replace(SOUND_ANNOTATION, ' ').replace(/\s+/g, ' ').trim(),
    }))
    .filter(({ text }) => /[\p{L}\p{N}]/u.test(text) && !SUBTITLE_CREDIT.test(text));
  return { language: LANGUAGES[result.data.language.toLowerCase()] ?? null, segments };
}

export function createHttpTranscriber(options: HttpTranscriberOptions): Transcriber {
  const { url, apiKey, timeoutMs, retryCount, retryDelayMs } = { ...DEFAULT_OPTIONS, ...options };
  const headers = apiKey === undefined ? undefined : { Authorization: `Bearer ${apiKey}` };

  async function postForm(form: FormData, callerSignal?: AbortSignal): Promise<Transcription> {
    const timeoutSignal = AbortSignal.timeout(timeoutMs);
    const signal = callerSignal ? AbortSignal.any([timeoutSignal, callerSignal]) : timeoutSignal;
    const response = await fetch(url, { method: 'POST', headers, body: form, signal });
    const body = await response.text();
    if (!response.ok) {
      throw new Error(`The transcriber responded with status ${response.status}: ${body}`);
    }
    return parseTranscription(body);
  }

  return {
    transcribeAudio(request) {
      const { signal } = request;
      const form = createForm(request);
      const retryOptions = { retries: retryCount, minTimeout: retryDelayMs, signal };
      return pRetry(() => postForm(form, signal), retryOptions);
    },
  };
}
