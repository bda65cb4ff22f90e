import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, onTestFinished } from 'vitest';

const sourceDirectory = path.resolve(import.meta.dirname, '../..');

export const context = { sourceDirectory, outputDirectory: path.join(sourceDirectory, 'dist') };

/** A build context over a temporary copy of the drafting sources, with one text substitution. */
export function createEditedContext(sourcePath, original, replacement) {
  const directory = mkdtempSync(path.join(tmpdir(), 'arzi-drafting-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  cpSync(sourceDirectory, directory, {
    recursive: true,
    filter: (filePath) =>
      /^($|jurisdictions|subjects|authorities)/.test(path.relative(sourceDirectory, filePath)),
  });
  const filePath = path.join(directory, sourcePath);
  const text = readFileSync(filePath, 'utf8');
  expect(text).toContain(original);
  writeFileSync(filePath, text.replace(original, replacement));
  return { sourceDirectory: directory, outputDirectory: path.join(directory, 'dist') };
}
