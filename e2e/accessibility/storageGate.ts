const RELEASE_EVENT = 'releaseStorage';

/** Runs in the page. Defers the result of every later IndexedDB request until `eventName` fires. */
function deferStorageResults(eventName) {
  const released = new Promise((resolve) => addEventListener(eventName, resolve, { once: true }));
  for (const [prototype, handlerName] of [
    [IDBRequest.prototype, 'onsuccess'],
    [IDBTransaction.prototype, 'oncomplete'],
  ] as const) {
    const descriptor = Object.getOwnPropertyDescriptor(prototype, handlerName);
    Object.defineProperty(prototype, handlerName, {
      set(handler) {
        descriptor.set.call(this, (event) => released.then(() => handler(event)));
      },
    });
    void released.then(() => Object.defineProperty(prototype, handlerName, descriptor));
  }
}

/** Keeps a task that reads or writes storage in progress until `releaseStorage`. */
export function holdStorage(page) {
  return page.evaluate(deferStorageResults, RELEASE_EVENT);
}

export function releaseStorage(page) {
  return page.evaluate((eventName) => dispatchEvent(new Event(eventName)), RELEASE_EVENT);
}
