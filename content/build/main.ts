import path from 'node:path';

import { buildDrafting } from './drafting/buildDrafting';
import { type BuildContext, ContentError } from './files';
import { buildGuide } from './guide/buildGuide';
import { buildCourses } from './learning/buildCourses';

/** Each step validates its sources and writes its JSON. */
const BUILD_STEPS: ((context: BuildContext) => void)[] = [buildGuide, buildCourses, buildDrafting];

const sourceDirectory = path.resolve(import.meta.dirname, '..');
const context = { sourceDirectory, outputDirectory: path.join(sourceDirectory, 'dist') };

try {
  for (const runStep of BUILD_STEPS) runStep(context);
} catch (error) {
  if (!(error instanceof ContentError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
