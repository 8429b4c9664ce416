import { computePitchLayout } from '@/domain/formation';
import type { TeamSheet } from '@/domain/teamSheet';
import { SHIRT_OUTLINE_PATH, SHIRT_SHADE_PATH } from '@/theme/artwork';
import { getReadableColour, mixColours } from '@/theme/contrast';
import { lightColours } from '@/theme/palette';
import { getGoalkeeperColour, getPitchMarkings } from '@/theme/pitchMarkings';

import { drawText } from './pdfText';

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export const CORNER_RADIUS = 14;
const SHIRT_PATH_SIZE = 64;
const STRIPE_COUNT = 10;
const MARKER_SHIRT_SIZE = 28;
const MAX_LABEL_LENGTH = 14;

export function drawShirt(
  document: PDFKit.PDFDocument,
  colour: string,
  centreX: number,
  y: number,
  size: number,
): void {
  const scale = size / SHIRT_PATH_SIZE;
  document
    .save()
    .translate(centreX - size / 2, y)
    .scale(scale);
  document
    .path(SHIRT_OUTLINE_PATH)
    .lineWidth(0.8 / scale)
    .lineJoin('round');
  document.fillAndStroke(colour, mixColours(colour, lightColours.onFill, 0.5));
  document.path(SHIRT_SHADE_PATH).fill(mixColours(colour, '#000000', 0.13));
  document.restore();
}

function drawTurf(document: PDFKit.PDFDocument, { x, y, width, height }: Box): void {
  document.save().translate(x, y).roundedRect(0, 0, width, height, CORNER_RADIUS).clip();
  document.rect(0, 0, width, height).fill(lightColours.pitchDark);
  const stripeWidth = width / STRIPE_COUNT;
  for (let index = 1; index < STRIPE_COUNT; index += 2) {
    document.rect(index * stripeWidth, 0, stripeWidth, height).fill(lightColours.pitchLight);
  }
  document.path(getPitchMarkings('landscape', width, height)).lineWidth(1.2);
  document.stroke(mixColours(lightColours.pitchLight, lightColours.onFill, 0.4)).restore();
}

function truncateLabel(label: string): string {
  const characters = [...label];
  if (characters.length <= MAX_LABEL_LENGTH) return label;
  return `${characters.slice(0, MAX_LABEL_LENGTH - 1).join('')}…`;
}

/** Always draws a landscape pitch: a page is wide enough for the portrait layout transposed. */
export function drawPitch(document: PDFKit.PDFDocument, sheet: TeamSheet, box: Box): void {
  drawTurf(document, box);
  const { orientation, markers } = computePitchLayout(sheet);
  const goalkeeperColour = getGoalkeeperColour([sheet.teamA.colour, sheet.teamB.colour]);
  const isTransposed = orientation === 'portrait';
  const columnCount = new Set(markers.map(({ y }) => y)).size;

  for (const marker of markers) {
    const x = box.x + box.width * (isTransposed ? marker.y : marker.x);
    const y = box.y + box.height * (isTransposed ? marker.x : marker.y);
    const colour = marker.isGoalkeeper ? goalkeeperColour : sheet[marker.side].colour;
    drawShirt(document, colour, x, y - 20, MARKER_SHIRT_SIZE);
    drawText(document, marker.initials, x, y - 1.5, {
      font: 'condensed',
      size: 9,
      colour: getReadableColour(colour),
      maxWidth: 12,
      align: 'center',
    });
    drawText(document, truncateLabel(marker.label), x, y + 18, {
      font: 'bold',
      size: 9.5,
      colour: lightColours.onFill,
      maxWidth: box.width * (isTransposed ? 1 / (columnCount + 1) : marker.width),
      align: 'center',
    });
  }
}
