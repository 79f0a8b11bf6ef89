// Writes the font subsets to assets/fonts. Arguments are MaterialIcons names to add to the icon set.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const ICON_PACKAGE = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const ICON_SET_FILE = 'src/theme/icons.json';
const OUTPUT_DIRECTORY = 'assets/fonts';

const printableAscii = Array.from({ length: 95 }, (_, index) => String.fromCharCode(32 + index));
const TEXT_CHARACTERS = `${printableAscii.join('')}\u00a0₹−–—·•…‘’“”×÷±≈≤≥←↑→↓▲▼©°é`;

async function writeSubset(sourceModule, characters, fileName) {
  const source = await readFile(require.resolve(sourceModule));
  const subset = await subsetFont(source, characters, {
    targetFormat: 'sfnt',
    // Kerning and tabular figures. Other features would bring in alternates and icon ligatures.
    keepFeatures: ['kern', 'tnum'],
  });
  await writeFile(`${OUTPUT_DIRECTORY}/${fileName}`, subset);
}

async function addIcons(names) {
  const allGlyphs = require(`${ICON_PACKAGE}/glyphmaps/MaterialIcons.json`);
  const glyphs = JSON.parse(await readFile(ICON_SET_FILE, 'utf8'));
  for (const name of names) {
    if (!(name in allGlyphs)) throw new Error(`MaterialIcons has no icon named "${name}"`);
    glyphs[name] = allGlyphs[name];
  }
  await writeFile(ICON_SET_FILE, `${JSON.stringify(glyphs, Object.keys(glyphs).sort(), 2)}\n`);
  return glyphs;
}

const glyphs = await addIcons(process.argv.slice(2));
await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await writeSubset(
  '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  TEXT_CHARACTERS,
  'Inter-Regular.ttf',
);
await writeSubset(
  '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
  TEXT_CHARACTERS,
  'Inter-SemiBold.ttf',
);
await writeSubset(
  `${ICON_PACKAGE}/Fonts/MaterialIcons.ttf`,
  String.fromCodePoint(...Object.values(glyphs)),
  'Icons.ttf',
);
