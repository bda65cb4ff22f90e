import { ContentError } from './files';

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

/** `kind` names the items in the error message, such as "concept". */
export function validateKnownIds(
  sourcePath: string,
  kind: string,
  ids: string[],
  knownIds: ReadonlySet<string>,
): void {
  const unknownId = ids.find((id) => !knownIds.has(id));
  if (unknownId !== undefined) throw new ContentError(sourcePath, `Unknown ${kind} "${unknownId}"`);
}

export function validateUniqueIds(sourcePath: string, kind: string, ids: string[]): void {
  const duplicateId = ids.find((id, index) => ids.indexOf(id) < index);
  if (duplicateId) throw new ContentError(sourcePath, `Duplicate ${kind} "${duplicateId}"`);
}
