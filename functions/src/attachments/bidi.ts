import createBidi from 'bidi-js';

const bidi = createBidi();

/** Keeps a right-to-left name from being reordered together with the text beside it. */
export const LEFT_TO_RIGHT_MARK = '\u200E';

export interface TextRun<Key> {
  text: string;
  key: Key;
}

/** Joins adjacent items that have the same key. */
export function mergeRuns<Key>(items: TextRun<Key>[]): TextRun<Key>[] {
  const runs: TextRun<Key>[] = [];
  for (const { text, key } of items) {
    const lastRun = runs.at(-1);
    if (lastRun && lastRun.key === key) lastRun.text += text;
    else runs.push({ text, key });
  }
  return runs;
}

/** Splits `text` by direction and keeps its logical order. */
export function splitByDirection(text: string): TextRun<'ltr' | 'rtl'>[] {
  const { levels } = bidi.getEmbeddingLevels(text);
  return mergeRuns(
    Array.from(levels, (level, index) => ({
      text: text.charAt(index),
      key: level % 2 ? 'rtl' : 'ltr',
    })),
  );
}

/** Returns `text` as it is displayed from left to right, with its brackets mirrored. */
export function toVisualOrder(text: string): string {
  return bidi.getReorderedString(text, bidi.getEmbeddingLevels(text));
}
