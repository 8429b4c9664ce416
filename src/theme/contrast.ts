import { lightColours } from './palette';

function parseChannels(colour: string): number[] {
  return [1, 3, 5].map((index) => parseInt(colour.slice(index, index + 2), 16));
}

function getLuminance(colour: string): number {
  const [red = 0, green = 0, blue = 0] = parseChannels(colour).map((channel) => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG contrast ratio of two "#RRGGBB" colours. */
export function getContrastRatio(first: string, second: string): number {
  const ratio = (getLuminance(first) + 0.05) / (getLuminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** Returns the Euclidean distance of two "#RRGGBB" colours, from 0 to 442. */
export function getColourDistance(first: string, second: string): number {
  const secondChannels = parseChannels(second);
  return Math.hypot(
    ...parseChannels(first).map((channel, index) => channel - (secondChannels[index] ?? 0)),
  );
}

/** Returns `base` with `weight` (0 to 1) of `overlay` mixed in. */
export function mixColours(base: string, overlay: string, weight: number): string {
  const overlayChannels = parseChannels(overlay);
  const channels = parseChannels(base).map((channel, index) =>
    Math.round(channel * (1 - weight) + (overlayChannels[index] ?? 0) * weight),
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

/** Returns white or black, whichever reaches a contrast of 4.5 on `background`. */
export function getReadableColour(background: string): string {
  return getContrastRatio(background, lightColours.onFill) >= 4.5 ? lightColours.onFill : '#000000';
}

/** Moves `colour` towards white or black until it has a contrast of 3 on `background`. */
export function ensureGraphicContrast(colour: string, background: string): string {
  const target = getReadableColour(background);
  let adjusted = colour;
  while (getContrastRatio(adjusted, background) < 3) adjusted = mixColours(adjusted, target, 0.1);
  return adjusted;
}
