import path from 'node:path';

import ts from 'typescript';

export interface SourceMap {
  /** Module paths from the project root, with a leading slash. */
  sources: string[];
  sourcesContent: (string | null)[];
}

const SHIPPED_SOURCE = /^\/(index\.ts$|(src|assets|packages\/core\/src|content\/dist)\/)/;
const SHIPPED_JSON_IMPORT = /^(@|@arzi\/content)\/(?!.*\.\.)/;
/** Captures the directory of the innermost package. */
const PACKAGE_SOURCE = /^\/(.*node_modules\/(?:@[^/]+\/)?[^/]+)\//;
const VIRTUAL_MODULE_PREFIX = '\0';

export const FONT_FILE_NAMES = [
  'Inter_400Regular.ttf',
  'Inter_500Medium.ttf',
  'Inter_700Bold.ttf',
  'Inter_800ExtraBold.ttf',
  'Ionicons.ttf',
  'NotoSansDevanagari_400Regular.ttf',
  'NotoSansDevanagari_700Bold.ttf',
];

/** A bytecode source map omits JSON modules, so they are read from the importing sources. */
function listJsonImports({ sources, sourcesContent }: SourceMap): string[] {
  return sources.flatMap((source, index) => {
    if (!SHIPPED_SOURCE.test(source)) return [];
    return ts
      .preProcessFile(sourcesContent[index] ?? '', true, true)
      .importedFiles.map(({ fileName }) => fileName)
      .filter((specifier) => specifier.endsWith('.json') && !SHIPPED_JSON_IMPORT.test(specifier))
      .map((specifier) =>
        specifier.startsWith('.') ? path.posix.join(source, '..', specifier) : specifier,
      );
  });
}

function isAllowedModule(modulePath: string, developmentPackages: Set<string>): boolean {
  const packageDirectory = PACKAGE_SOURCE.exec(modulePath)?.[1];
  if (packageDirectory) return !developmentPackages.has(packageDirectory);
  return SHIPPED_SOURCE.test(modulePath) || modulePath.startsWith(VIRTUAL_MODULE_PREFIX);
}

/** `developmentPackages` holds directories as package-lock.json names them. */
export function listBundleViolations(
  sourceMap: SourceMap,
  developmentPackages: Set<string>,
): string[] {
  const fontNames = sourceMap.sources
    .filter((source) => /\.(ttf|otf|woff2?)$/.test(source))
    .map((source) => path.posix.basename(source));
  return [
    ...[...sourceMap.sources, ...listJsonImports(sourceMap)]
      .filter((modulePath) => !isAllowedModule(modulePath, developmentPackages))
      .map((modulePath) => `Unexpected module: ${modulePath}`),
    ...fontNames
      .filter((name) => !FONT_FILE_NAMES.includes(name))
      .map((name) => `Font is not in FONT_FILE_NAMES: ${name}`),
    ...FONT_FILE_NAMES.filter((name) => !fontNames.includes(name)).map(
      (name) => `Missing font: ${name}`,
    ),
  ];
}
