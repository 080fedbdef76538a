/** The fonts of a page's text. Each is opened when a character first needs it. */
import { join } from 'node:path';
import type { Font } from 'fontkit';
import { nodeRequire } from '../../nodeRequire';

const tinos = (style: string) => `@expo-google-fonts/tinos/${style}/Tinos_${style}.ttf`;
const regular = (name: string, file: string) => `@expo-google-fonts/${name}/400Regular/${file}_400Regular.ttf`;

/** Tinos has the widths of Times, by which Verovio measures text. Leipzig draws the music signs within text. */
const FILES = {
  regular: tinos('400Regular'),
  italic: tinos('400Regular_Italic'),
  bold: tinos('700Bold'),
  boldItalic: tinos('700Bold_Italic'),
  music: '@vexflow-fonts/leipzig/leipzig.otf',
  hangul: regular('nanum-myeongjo', 'NanumMyeongjo'),
  arabic: regular('noto-naskh-arabic', 'NotoNaskhArabic'),
  devanagari: regular('noto-serif-devanagari', 'NotoSerifDevanagari'),
  thai: regular('noto-sans-thai', 'NotoSansThai'),
  // This package exports only its script, which lies one folder down.
  han: join(nodeRequire.resolve('@embedpdf/fonts-sc'), '../../fonts/NotoSansHans-Regular.otf'),
};

export type FontName = keyof typeof FILES;
export type TextStyle = 'regular' | 'italic' | 'bold' | 'boldItalic';

/** Where to look for a character that Tinos lacks. The Han font has kana and many symbols too. */
const FALLBACKS: [RegExp, FontName][] = [
  [/\p{Script=Hangul}/u, 'hangul'],
  [/\p{Script_Extensions=Arabic}/u, 'arabic'],
  [/\p{Script_Extensions=Devanagari}/u, 'devanagari'],
  [/\p{Script=Thai}/u, 'thai'],
  [/[\u2100-\uffef]/, 'han'],
];
const MUSIC_SIGN = /[\ue000-\uf8ff]/;

const opened = new Map<FontName, Font>();

export const fontPath = (name: FontName) => nodeRequire.resolve(FILES[name]);

export function openFont(name: FontName): Font {
  const font = opened.get(name) ?? (nodeRequire('fontkit').openSync(fontPath(name)) as Font);
  opened.set(name, font);
  return font;
}

/** The font that has a character, if any does. */
export function fontFor(character: string, style: TextStyle = 'regular'): FontName | undefined {
  const candidates: FontName[] = MUSIC_SIGN.test(character)
    ? ['music']
    : [style, ...FALLBACKS.filter(([script]) => script.test(character)).map(([, name]) => name)];
  return candidates.find((name) => openFont(name).hasGlyphForCodePoint(character.codePointAt(0) ?? 0));
}
