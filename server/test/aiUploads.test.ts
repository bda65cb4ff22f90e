import { once } from 'node:events';
import http from 'node:http';

import { describe, expect, it } from 'vitest';

import { MAX_UPLOAD_BYTES } from '@arzi/core/api/ai';

import { createUploadQueue } from '../src/ai/uploadQueue';
import { connectProvider } from './support/ai';
import { setUpBackend } from './support/backend';
import { createPhoto, createUpload, readFixture } from './support/files';
import { waitUntil } from './support/network';
import { expectError, sendConcurrently } from './support/responses';

const backend = setUpBackend();

function uploadPhoto(baseUrl, { headers }, byteCount, signal) {
  const body = createUpload(createPhoto(byteCount));
  return fetch(`${baseUrl}/ai/photo`, { method: 'POST', headers, body, signal });
}

/** Sends the start of a body of unstated length, which takes the largest share of the queue. */
function startStalledUpload(baseUrl, user) {
  const headers = { ...user.headers, 'content-type': 'multipart/form-data; boundary=b' };
  const request = http.request(`${baseUrl}/ai/photo`, { method: 'POST', headers });
  request.write('--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nstart');
  return request;
}

describe('validation', () => {
  it.each([
    [MAX_UPLOAD_BYTES, 200],
    [MAX_UPLOAD_BYTES + 1, 413],
    [2 * MAX_UPLOAD_BYTES, 413],
  ])('answers a photo of %i bytes with %i', async (byteCount, status) => {
    const { api, user } = await connectProvider(backend);
    expect((await uploadPhoto(await api.startListening(), user, byteCount)).status).toBe(status);
  });

  it('sends a photo to the vision model as a data URL', async () => {
    const { user, requests } = await connectProvider(backend);
    await user.post('/ai/photo', createUpload(createPhoto()));
    const { model, messages } = JSON.parse(requests[0].body);
    const url = `data:image/jpeg;base64,${createPhoto().toString('base64')}`;
    expect([model, messages[1].content]).toEqual([
      'stand-in-vision',
      [{ type: 'image_url', image_url: { url } }],
    ]);
  });

  it.each([
    ['silence-120s', 'm4a'],
    ['silence-120s', 'webm'],
    ['fragmented-120s', 'mp4'],
    ['no-duration', 'webm'],
    ['silence-1s', 'wav'],
    ['silence-1s', 'mp3'],
  ])('accepts %s.%s and names it by its real type', async (baseName, extension) => {
    const { user, requests } = await connectProvider(backend);
    const upload = createUpload(readFixture(`media/${baseName}.${extension}`));
    expect((await user.post('/ai/voice', upload)).statusCode).toBe(200);
    expect(requests[0].url.pathname).toBe('/audio/transcriptions');
    expect(requests[0].body).toContain(`filename="recording.${extension}"`);
  });

  it('relabels an M4A file that has the 3GP brand, under any field name', async () => {
    const { user, requests } = await connectProvider(backend);
    const bytes = readFixture('media/silence-120s.m4a');
    bytes.write('ftyp3gp4', 4);
    const form = new FormData();
    form.append('audio', new Blob([bytes]));
    expect((await user.post('/ai/voice', form)).statusCode).toBe(200);
    expect(requests[0].body).toMatch(/filename="recording\.m4a"[^]*ftypM4A /);
  });

  it.each([
    ['voice', 'media/silence-121s.m4a', 413, 'audioTooLong'],
    ['voice', 'media/silence-121s.webm', 413, 'audioTooLong'],
    ['voice', 'media/fragmented-125s.mp4', 413, 'audioTooLong'],
    ['voice', 'media/no-duration-125s.webm', 413, 'audioTooLong'],
    ['voice', 'media/video.mp4', 415, 'unsupportedMedia'],
    ['voice', 'media/blank.jpg', 415, 'unsupportedMedia'],
    ['photo', 'media/silence-120s.m4a', 415, 'unsupportedMedia'],
    ['photo', 'wiki/hits.xml', 415, 'unsupportedMedia'],
  ])('%s refuses %s without calling the provider', async (tool, fixtureName, statusCode, code) => {
    const { user, requests } = await connectProvider(backend);
    expectError(
      await user.post(`/ai/${tool}`, createUpload(readFixture(fixtureName))),
      statusCode,
      code,
    );
    expect(requests).toEqual([]);
  });

  it('refuses an empty file and a body without a file', async () => {
    const { user } = await connectProvider(backend);
    expectError(await user.post('/ai/photo', createUpload('')), 415, 'unsupportedMedia');
    expectError(await user.post('/ai/photo', { text: 'Text' }), 400, 'invalidRequest');
  });
});

describe('memory bound', () => {
  it.each([
    [String(MAX_UPLOAD_BYTES), 4],
    [undefined, 4],
    ['500000', 50],
  ])('processes bodies of length %s at most %i at a time', async (contentLength, expectedCount) => {
    const enqueueUpload = createUploadQueue();
    const request = { headers: { 'content-length': contentLength }, raw: {} };
    let activeCount = 0;
    const observedCounts = await sendConcurrently(50, () =>
      enqueueUpload(request, async () => {
        activeCount += 1;
        await new Promise(setImmediate);
        return activeCount--;
      }),
    );
    expect(Math.max(...observedCounts)).toBe(expectedCount);
  });

  it('frees the queue and the quota when clients disconnect during an upload', async () => {
    const { api, user } = await connectProvider(backend, { variables: { AI_DAILY_QUOTA: '9' } });
    const baseUrl = await api.startListening();
    const countCounters = async (count) =>
      (await backend.runQuery(`SELECT FROM limit_counters WHERE count = ${count}`)).length;

    const requests = await sendConcurrently(9, () => startStalledUpload(baseUrl, user));
    await waitUntil(async () => (await countCounters(9)) === 2);
    await Promise.all(requests.map((request) => once(request.destroy(), 'error')));
    await waitUntil(() => countCounters(0));

    expect((await uploadPhoto(baseUrl, user, MAX_UPLOAD_BYTES)).status).toBe(200);
  });

  it('disconnects stalled uploads, so that the queue advances', async () => {
    const { api, user } = await connectProvider(backend, {
      overrides: { uploadStallTimeoutMs: 20 },
    });
    const baseUrl = await api.startListening();
    const errorCodes = await sendConcurrently(9, async () => {
      const [error] = await once(startStalledUpload(baseUrl, user), 'error');
      return error.code;
    });
    expect(errorCodes).toEqual(Array(9).fill('ECONNRESET'));
  });

  it('cancels the provider request when the client disconnects', async () => {
    const { api, user, requests } = await connectProvider(backend, { respond: () => {} });
    const cancellation = new AbortController();
    const upload = uploadPhoto(await api.startListening(), user, 1_000, cancellation.signal);
    await waitUntil(() => requests[0]);
    cancellation.abort();
    await expect(upload).rejects.toThrow();
    expect(await waitUntil(() => requests[0].response.closed)).toBe(true);
  });
});
