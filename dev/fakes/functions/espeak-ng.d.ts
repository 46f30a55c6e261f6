declare module '@echogarden/espeak-ng-emscripten' {
  export interface EspeakWorker {
    set_voice(voiceName: string): number;
    get_samplerate(): number;
    /** Synchronous. Synthesis stops early when `onSamples` returns true. */
    synthesize(ssml: string, onSamples: (samples: Int16Array) => boolean): void;
  }

  export default function loadEspeak(): Promise<{ eSpeakNGWorker: new () => EspeakWorker }>;
}
