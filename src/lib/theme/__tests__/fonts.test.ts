import { readFileSync } from 'node:fs';

import { parse, type Font } from 'opentype.js';

import { createFormatter } from '@/lib/format/createFormatter';
import { en } from '@/lib/i18n/locales/en';
import { fr } from '@/lib/i18n/locales/fr';
import { listLocaleEntries } from '@test/support/localeEntries';

import { fontFamilies } from '../tokens';

const NOTDEF_GLYPH_INDEX = 0;

function readFont(fontFamily: string): Font {
  const packageName = fontFamily.startsWith('BarlowCondensed') ? 'barlow-condensed' : 'barlow';
  const [, weight] = fontFamily.split('_');
  const path = require.resolve(`@expo-google-fonts/${packageName}/${weight}/${fontFamily}.ttf`);
  return parse(Uint8Array.from(readFileSync(path)).buffer);
}

function listDisplayedCharacters(): string[] {
  const { formatArea, formatElevation, formatPace } = createFormatter('fr', 'metric');
  const measures = [formatArea(1e6), formatElevation(-1234), formatElevation(null), formatPace(1)];
  const entries = [...listLocaleEntries(fr), ...listLocaleEntries(en), ...measures];
  return [...new Set(entries.flatMap(({ text }) => [...text.replaceAll('\n', '')]))];
}

it.each(Object.values(fontFamilies))(
  '%s has a glyph for every displayed character',
  (fontFamily) => {
    const font = readFont(fontFamily);

    const missingCharacters = listDisplayedCharacters().filter(
      (character) => font.charToGlyphIndex(character) === NOTDEF_GLYPH_INDEX,
    );

    expect(missingCharacters).toEqual([]);
  },
);
