export const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Rounds up, so that a size above a limit never reads as equal to it. */
export function formatByteCount(byteCount: number): string {
  return byteCount < BYTES_PER_MEGABYTE
    ? `${Math.ceil(byteCount / 1024)}\u00a0KB`
    : `${Math.ceil((byteCount * 10) / BYTES_PER_MEGABYTE) / 10}\u00a0MB`;
}
