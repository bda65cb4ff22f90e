export class PdfTooLargeError extends Error {
  readonly byteCount: number;

  constructor(byteCount: number) {
    super(`PDF of ${byteCount} bytes exceeds maxByteCount`);
    this.byteCount = byteCount;
  }
}
