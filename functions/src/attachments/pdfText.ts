import { readFileSync } from 'node:fs';

import { create as createFont, type Font } from 'fontkit';

import { mergeRuns, toVisualOrder } from './bidi';

interface FontFile {
  path: string;
  font: Font;
}

function openFont(packageFile: string): FontFile {
  const path = require.resolve(`@expo-google-fonts/${packageFile}.ttf`);
  return { path, font: createFont(readFileSync(path)) as Font };
}

/** Inter covers Latin, Greek and Cyrillic. Each character uses the first font that has it. */
const BOLD_FONTS = [
  openFont('inter/700Bold/Inter_700Bold'),
  openFont('ibm-plex-sans-arabic/700Bold/IBMPlexSansArabic_700Bold'),
  openFont('noto-sans-hebrew/700Bold/NotoSansHebrew_700Bold'),
];
const FONT_STACKS = {
  regular: [
    openFont('inter/400Regular/Inter_400Regular'),
    openFont('ibm-plex-sans-arabic/400Regular/IBMPlexSansArabic_400Regular'),
    openFont('noto-sans-hebrew/400Regular/NotoSansHebrew_400Regular'),
  ],
  bold: BOLD_FONTS,
  condensed: [openFont('barlow-semi-condensed/700Bold/BarlowSemiCondensed_700Bold'), ...BOLD_FONTS],
};

/** These stay in the preceding font, so that a name is shaped, and copied, as one run. */
const DEPENDENT_CHARACTER = /[ \p{M}\u200C\u200D]/u;
/** Without `features`, pdfkit lays out word by word, which reverses right-to-left word order. */
const TEXT_OPTIONS: PDFKit.Mixins.TextOptions = {
  features: [],
  lineBreak: false,
  baseline: 'alphabetic',
};

export interface TextStyle {
  font: keyof typeof FONT_STACKS;
  size: number;
  colour: string;
  /** Wider text is drawn at a smaller size, never truncated. */
  maxWidth: number;
  align?: 'left' | 'center';
}

function hasGlyph({ font }: FontFile, character: string): boolean {
  return font.hasGlyphForCodePoint(character.codePointAt(0)!);
}

/** Returns false when a character of `text` would be drawn as an empty box. */
export function canDrawText(text: string): boolean {
  return [...toVisualOrder(text)].every((character) =>
    FONT_STACKS.regular.some((file) => hasGlyph(file, character)),
  );
}

/** Splits `text` into runs of one font each, from left to right. pdfkit has no font fallback. */
function splitIntoRuns(text: string, files: FontFile[]) {
  let previousFile: FontFile | undefined;
  const characters = [...toVisualOrder(text)].map((character) => {
    const candidates =
      previousFile && DEPENDENT_CHARACTER.test(character) ? [previousFile, ...files] : files;
    previousFile = candidates.find((file) => hasGlyph(file, character)) ?? files[0]!;
    return { text: character, key: previousFile };
  });
  return mergeRuns(characters).map(({ text: visualText, key: { path, font } }) => {
    // fontkit shapes a right-to-left script from logical order and then reverses the glyphs.
    const isReversed = font.layout(visualText).direction === 'rtl';
    return { path, text: isReversed ? [...visualText].reverse().join('') : visualText };
  });
}

/** Draws one line with its baseline at `y`. `x` is its left edge, or its centre when centred. */
export function drawText(
  document: PDFKit.PDFDocument,
  text: string,
  x: number,
  y: number,
  { font, size, colour, maxWidth, align = 'left' }: TextStyle,
): void {
  const runs = splitIntoRuns(text, FONT_STACKS[font]).map((run) => ({
    ...run,
    width: document.font(run.path, size).widthOfString(run.text, TEXT_OPTIONS),
  }));
  const width = runs.reduce((total, run) => total + run.width, 0);
  const scale = Math.min(1, maxWidth / width);

  let runX = align === 'center' ? x - (width * scale) / 2 : x;
  document.fillColor(colour);
  for (const run of runs) {
    document.font(run.path, size * scale).text(run.text, runX, y, TEXT_OPTIONS);
    runX += run.width * scale;
  }
}
