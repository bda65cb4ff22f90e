import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, onTestFinished } from 'vitest';

const sourceDirectory = path.resolve(import.meta.dirname, '..');

export const context = { sourceDirectory, outputDirectory: path.join(sourceDirectory, 'dist') };

/** A build context over a temporary copy of the sources. */
export function createTemporaryContext() {
  const directory = mkdtempSync(path.join(tmpdir(), 'arzi-content-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  cpSync(sourceDirectory, directory, {
    recursive: true,
    filter: (filePath) =>
      !/^(build|dist|test|node_modules)$/.test(path.relative(sourceDirectory, filePath)),
  });
  return { sourceDirectory: directory, outputDirectory: path.join(directory, 'dist') };
}

/** A temporary context in which `original`, a string or a pattern, is replaced in one file. */
export function createEditedContext(sourcePath, original, replacement) {
  const editedContext = createTemporaryContext();
  const filePath = path.join(editedContext.sourceDirectory, sourcePath);
  const text = readFileSync(filePath, 'utf8');
  expect(text).toMatch(original);
  writeFileSync(filePath, text.replace(original, replacement));
  return editedContext;
}

export function readOutput(outputPath, { outputDirectory } = context) {
  return JSON.parse(readFileSync(path.join(outputDirectory, outputPath), 'utf8'));
}
