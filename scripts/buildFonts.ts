// Writes assets/fonts: Inter's Latin characters, and the Ionicons glyphs that src/ names.
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import subsetFont from 'subset-font';

const OUTPUT_DIRECTORY = 'assets/fonts';
const ICON_SET_DIRECTORY = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const INTER_WEIGHTS = ['400Regular', '500Medium', '700Bold', '800ExtraBold'];
/** The entries of a font's name table that hold its licence. */
const LICENCE_NAME_IDS = [13, 14];

/** The system font draws any other character. */
const LATIN_RANGES = [
  [0x20, 0x17f], // Basic Latin to Latin Extended-A
  [0x1e00, 0x1e6f], // Dotted letters of Indic transliteration
  [0x2000, 0x206f], // Punctuation
  [0x20a0, 0x20bf], // Currency signs
  [0x2190, 0x2193], // Arrows
  [0x2212, 0x2212], // Minus sign
] as const;

async function writeSubset(fontModule: string, codePoints: number[]): Promise<void> {
  const subset = await subsetFont(
    readFileSync(require.resolve(fontModule)),
    String.fromCodePoint(...codePoints),
    { preserveNameIds: LICENCE_NAME_IDS },
  );
  writeFileSync(path.join(OUTPUT_DIRECTORY, path.basename(fontModule)), subset);
}

/** The code point of each icon whose name is a string literal in src/. */
function findUsedGlyphs(): Record<string, number> {
  const literals = new Set(
    readdirSync('src', { recursive: true, encoding: 'utf8' })
      .filter((filePath) => /\.tsx?$/.test(filePath))
      .flatMap((filePath) => readFileSync(path.join('src', filePath), 'utf8').split(/['"]/)),
  );
  const glyphMapPath = require.resolve(`${ICON_SET_DIRECTORY}/glyphmaps/Ionicons.json`);
  const glyphMap = JSON.parse(readFileSync(glyphMapPath, 'utf8')) as Record<string, number>;
  return Object.fromEntries(Object.entries(glyphMap).filter(([name]) => literals.has(name)));
}

async function buildFonts(): Promise<void> {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const glyphMap = findUsedGlyphs();
  writeFileSync(path.join(OUTPUT_DIRECTORY, 'Ionicons.json'), JSON.stringify(glyphMap));
  await writeSubset(`${ICON_SET_DIRECTORY}/Fonts/Ionicons.ttf`, Object.values(glyphMap));
  const latinCodePoints = LATIN_RANGES.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, offset) => first + offset),
  );
  for (const weight of INTER_WEIGHTS) {
    await writeSubset(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`, latinCodePoints);
  }
}

void buildFonts();
