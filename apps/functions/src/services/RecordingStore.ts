/** Private object storage for recordings and playback files. */
export interface RecordingStore {
  createUploadUrl(key: string, expiresInSec: number): Promise<string>;
  createDownloadUrl(key: string, expiresInSec: number): Promise<string>;
  readObject(key: string): Promise<AsyncIterable<Uint8Array>>;
  writeObject(key: string, body: Uint8Array, contentType: string): Promise<void>;
  /** Succeeds when `key` does not exist. */
  deleteObject(key: string): Promise<void>;
}
