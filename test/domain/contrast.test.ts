import { PRESET_TEAM_STYLES } from '@/domain/teamStyles';
import { ensureGraphicContrast, getContrastRatio, getReadableColour } from '@/theme/contrast';
import { darkColours, lightColours, lightGradients, shirtColours } from '@/theme/palette';

const SHIRT_COLOURS = [
  ...new Set([...Object.values(shirtColours), ...PRESET_TEAM_STYLES.map(({ colour }) => colour)]),
];
const TEXT_PAIRS = [
  ['textMuted', 'background'],
  ['textMuted', 'surfaceMuted'],
  ['primaryText', 'primaryTint'],
  ['onFill', 'primary'],
  ['onFill', 'danger'],
  ['onFill', 'success'],
  ['onFill', 'neutral'],
  ['warning', 'warningTint'],
  ['successText', 'successTint'],
  ['dangerText', 'dangerTint'],
];

test('black on white has the maximum ratio', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([
  ['light', lightColours],
  ['dark', darkColours],
])('the %s theme', (_name, colours) => {
  test.each(TEXT_PAIRS)('%s on %s reaches 4.5', (foreground, background) => {
    expect(getContrastRatio(colours[foreground], colours[background])).toBeGreaterThanOrEqual(4.5);
  });
});

test('muted text reaches 4.5 on the lightest part of the header gradient', () => {
  expect(
    getContrastRatio(lightColours.onFillMuted, lightGradients.header[1]),
  ).toBeGreaterThanOrEqual(4.5);
});

test.each(SHIRT_COLOURS)('text on the shirt colour %s reaches 4.5', (colour) => {
  expect(getContrastRatio(getReadableColour(colour), colour)).toBeGreaterThanOrEqual(4.5);
});

test.each(SHIRT_COLOURS)('the shirt colour %s is adjusted to 3 on the scoreboard', (colour) => {
  const background = lightGradients.scoreboard[1];
  expect(
    getContrastRatio(ensureGraphicContrast(colour, background), background),
  ).toBeGreaterThanOrEqual(3);
});
