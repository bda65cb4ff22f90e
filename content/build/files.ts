import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { parse as parseYaml } from 'yaml';
import { z } from 'zod';

/** Directories of one build. Tests pass temporary ones. */
export interface BuildContext {
  sourceDirectory: string;
  outputDirectory: string;
}

/** A fault in a content source. The message starts with the file's path. */
export class ContentError extends Error {
  constructor(sourcePath: string, reason: string) {
    super(`content/${sourcePath}: ${reason}`);
  }
}

/** Sorted paths, relative to the source directory, of the files under `directory` ending in `suffix`. */
export function listSources(context: BuildContext, directory: string, suffix: string): string[] {
  return readdirSync(path.join(context.sourceDirectory, directory), {
    recursive: true,
    encoding: 'utf8',
  })
    .filter((name) => name.endsWith(suffix))
    .map((name) => path.posix.join(directory, ...name.split(path.sep)))
    .sort();
}

export function readSource(context: BuildContext, sourcePath: string): string {
  return readFileSync(path.join(context.sourceDirectory, sourcePath), 'utf8');
}

export function parseYamlSource<Value>(
  sourcePath: string,
  yaml: string,
  schema: z.ZodType<Value>,
): Value {
  try {
    return schema.parse(parseYaml(yaml));
  } catch (error) {
    throw new ContentError(
      sourcePath,
      error instanceof z.ZodError ? z.prettifyError(error) : String(error),
    );
  }
}

export function readYamlSource<Value>(
  context: BuildContext,
  sourcePath: string,
  schema: z.ZodType<Value>,
): Value {
  return parseYamlSource(sourcePath, readSource(context, sourcePath), schema);
}

export function writeOutput(context: BuildContext, outputPath: string, value: unknown): void {
  const filePath = path.join(context.outputDirectory, outputPath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, JSON.stringify(value));
}
