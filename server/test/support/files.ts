import { readFileSync } from 'node:fs';

export function readFixture(name) {
  return readFileSync(new URL(`../fixtures/${name}`, import.meta.url));
}

/** A JPEG, padded with zeros to `byteCount`. */
export function createPhoto(byteCount = 1_000) {
  return Buffer.concat([readFixture('media/blank.jpg')], byteCount);
}

/** The file name and type are always those of a JPEG: the server must not trust them. */
export function createUpload(bytes) {
  const form = new FormData();
  form.append('file', new Blob([bytes], { type: 'image/jpeg' }), 'private-name.jpg');
  return form;
}

export function createToolPayload(tool, text = 'first appeal') {
  if (tool === 'photo') return createUpload(createPhoto());
  return tool === 'voice' ? createUpload(readFixture('media/silence-120s.m4a')) : { text };
}
