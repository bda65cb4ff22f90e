import { CASE_SCHEMA_VERSION, caseSchema } from '@arzi/core/cases/caseSchema';
import { packFileSchema } from '@arzi/core/guide/pack';
import { readdirSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { z } from 'zod';

import { PACK_FILE_VERSION } from '@/services/storage/packRepository';
import { ACCOUNT_FORMAT } from '@/services/storage/sessionRepository';

/** Scans src/stores, so that a new store is checked without being registered anywhere. */
export function resolveRecordStores(registry) {
  return readdirSync('src/stores', { recursive: true })
    .filter((path) => path.endsWith('.ts') && path !== 'recordStore.ts')
    .map((path) => resolve('src/stores', path))
    .filter((path) => readFileSync(path, 'utf8').includes('createRecordStore'))
    .flatMap((path) => Object.entries(jest.requireActual(path)))
    .filter(([name]) => /^create\w+Store$/.test(name))
    .map(([, factory]) => registry.resolve(factory))
    .filter((store) => store.getState().format);
}

export function listStoredFormats(registry) {
  return [
    { key: 'case', schemaVersion: CASE_SCHEMA_VERSION, schema: caseSchema },
    { key: 'packFile', schemaVersion: PACK_FILE_VERSION, schema: packFileSchema },
    ACCOUNT_FORMAT,
    ...resolveRecordStores(registry).map((store) => store.getState().format),
  ];
}

export function toJsonSchema(schema) {
  return z.toJSONSchema(schema, { io: 'input' });
}

/** The paths of the properties of the JSON Schema `node` that none of `values` has. */
export function findMissingFields(node, values, path = '') {
  const objects = values.filter((value) => value && typeof value === 'object');
  const variants = node.anyOf ?? node.oneOf;
  if (variants) return variants.flatMap((variant) => findMissingFields(variant, objects, path));
  const itemNode = node.items ?? node.additionalProperties;
  if (itemNode) return findMissingFields(itemNode, objects.flatMap(Object.values), `${path}[]`);
  return Object.entries(node.properties ?? {}).flatMap(([name, child]) => {
    const childValues = objects.filter((object) => name in object).map((object) => object[name]);
    const childPath = `${path}.${name}`;
    return childValues.length > 0 ? findMissingFields(child, childValues, childPath) : childPath;
  });
}
