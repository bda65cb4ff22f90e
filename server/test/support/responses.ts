import { expect } from 'vitest';

export function expectError(response, statusCode, code) {
  expect([response.statusCode, response.json().code]).toEqual([statusCode, code]);
}

export function sendConcurrently(requestCount, sendRequest) {
  return Promise.all(Array.from({ length: requestCount }, (_, index) => sendRequest(index)));
}

/** The number of responses with each status. */
export function countStatuses(responses) {
  const counts = {};
  for (const { statusCode } of responses) counts[statusCode] = (counts[statusCode] ?? 0) + 1;
  return counts;
}
