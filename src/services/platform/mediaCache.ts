/** A photo or recording in the cache. Whoever receives it must delete it. */
export interface MediaFile {
  uri: string;
  /** Includes the extension, and is never the original file's name. */
  name: string;
  mimeType: string;
}

/** Access to the temporary files that the picker, the image encoder and the recorder create. */
export interface MediaCache {
  getByteCount(uri: string): Promise<number>;
  appendToForm(form: FormData, fieldName: string, file: MediaFile): Promise<void>;
  /** Never throws. */
  deleteFile(uri: string): void;
}
