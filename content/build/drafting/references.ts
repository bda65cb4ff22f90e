import { ContentError } from '../files';

/** The item with `id`. Throws a `ContentError` for `sourcePath` unless there is exactly one. */
export function resolveReference<Item extends { id: string }>(
  items: readonly Item[],
  id: string,
  sourcePath: string,
): Item {
  const [item, duplicate] = items.filter((candidate) => candidate.id === id);
  if (!item) throw new ContentError(sourcePath, `unknown id "${id}"`);
  if (duplicate) throw new ContentError(sourcePath, `duplicate id "${id}"`);
  return item;
}
