export async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export function downloadBlob(blob: Blob, fileName: string): Promise<void> {
  Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(blob),
    download: fileName,
  }).click();
  return Promise.resolve();
}
