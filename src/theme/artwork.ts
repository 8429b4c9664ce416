/** Shirt geometry in a 64 x 64 view box, shared by the app and the public page. */
export const SHIRT_VIEW_BOX = '0 0 64 64';
export const SHIRT_OUTLINE_PATH =
  'M23 7Q32 15 41 7L55 12.5Q56.4 13.1 56.9 14.5L62 28.5L50 32.5L48 27.5V56Q48 58 46 58H18Q16 58 16 56V27.5L14 32.5L2 28.5L7.1 14.5Q7.6 13.1 9 12.5Z';
/** The right half, drawn over the fill in translucent black. */
export const SHIRT_SHADE_PATH =
  'M32 11Q36.5 11 41 7L55 12.5Q56.4 13.1 56.9 14.5L62 28.5L50 32.5L48 27.5V56Q48 58 46 58H32Z';
export const SHIRT_SHADE_COLOUR = 'rgba(0, 0, 0, 0.13)';
