import { getColourDistance } from './contrast';
import { lightColours } from './palette';

const MIN_SHIRT_COLOUR_DISTANCE = 70;
const INSET = 8;
const CORNER_RADIUS = 12;

function drawCircle(x: number, y: number, radius: number): string {
  return `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;
}

/** Returns the SVG path of a five-a-side pitch's lines, for the app and the public page. */
export function getPitchMarkings(
  orientation: 'landscape' | 'portrait',
  width: number,
  height: number,
): string {
  const [left, top, right, bottom] = [INSET, INSET, width - INSET, height - INSET];
  const [centreX, centreY] = [width / 2, height / 2];
  const corner = `A${CORNER_RADIUS} ${CORNER_RADIUS} 0 0 1`;
  const boundary = [
    `M${left + CORNER_RADIUS} ${top}`,
    `H${right - CORNER_RADIUS}${corner} ${right} ${top + CORNER_RADIUS}`,
    `V${bottom - CORNER_RADIUS}${corner} ${right - CORNER_RADIUS} ${bottom}`,
    `H${left + CORNER_RADIUS}${corner} ${left} ${bottom - CORNER_RADIUS}`,
    `V${top + CORNER_RADIUS}${corner} ${left + CORNER_RADIUS} ${top}`,
  ];
  const radius = orientation === 'landscape' ? width * 0.17 : 60;
  const area = `A${radius} ${radius} 0 0`;
  const halfwayLineAndAreas =
    orientation === 'landscape'
      ? [
          `M${centreX} ${top}V${bottom}`,
          `M${left} ${centreY - radius}${area} 1 ${left} ${centreY + radius}`,
          `M${right} ${centreY - radius}${area} 0 ${right} ${centreY + radius}`,
        ]
      : [
          `M${left} ${centreY}H${right}`,
          `M${centreX - radius} ${top}${area} 0 ${centreX + radius} ${top}`,
          `M${centreX - radius} ${bottom}${area} 1 ${centreX + radius} ${bottom}`,
        ];
  return [...boundary, ...halfwayLineAndAreas, drawCircle(centreX, centreY, 26)].join('');
}

/** Returns a goalkeeper's shirt colour that cannot be mistaken for one of `teamColours`. */
export function getGoalkeeperColour(teamColours: readonly string[]): string {
  const { goalkeeper, accent, text } = lightColours;
  const isDistinct = (candidate: string) =>
    teamColours.every(
      (colour) => getColourDistance(candidate, colour) >= MIN_SHIRT_COLOUR_DISTANCE,
    );
  return [goalkeeper, accent].find(isDistinct) ?? text;
}
