import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { listBundleViolations, type SourceMap } from './bundleViolations';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['android', 'ios'] as const;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

interface Lockfile {
  packages: Record<string, { dev?: boolean }>;
}

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Value;
}

const { fileMetadata } = readJson<ExportMetadata>(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
const { packages } = readJson<Lockfile>('package-lock.json');
const developmentPackages = new Set(
  Object.keys(packages).filter((directory) => packages[directory]?.dev),
);

for (const platform of PLATFORMS) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const sourceMap = readJson<SourceMap>(`${bundlePath}.map`);
  const violations = listBundleViolations(sourceMap, developmentPackages);
  for (const violation of violations) console.error(`${platform}: ${violation}`);
  console.log(
    `${platform}: ${statSync(bundlePath).size} bytes, ${sourceMap.sources.length} modules, ${violations.length} violations`,
  );
  if (violations.length > 0) process.exitCode = 1;
}
