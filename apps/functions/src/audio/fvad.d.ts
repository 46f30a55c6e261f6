declare module '@echogarden/fvad-wasm' {
  /** The C API of libfvad. `instance` and `frame` are addresses in the WebAssembly heap. */
  export interface FvadModule {
    HEAP16: Int16Array;
    _malloc(size: number): number;
    _free(address: number): void;
    _fvad_new(): number;
    _fvad_free(instance: number): void;
    _fvad_set_mode(instance: number, mode: number): number;
    /** Returns -1 for an unsupported `sampleRate`. */
    _fvad_set_sample_rate(instance: number, sampleRate: number): number;
    /** Returns 1 for voice, 0 for none and -1 for an unsupported `sampleCount`. */
    _fvad_process(instance: number, frame: number, sampleCount: number): number;
  }

  export default function loadFvad(): Promise<FvadModule>;
}
