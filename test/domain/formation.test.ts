import { computePitchLayout, MARKER_HEIGHT } from '@/domain/formation';

function buildTeam(playerCount, hasGoalkeeper = true, names = []) {
  const players = Array.from({ length: playerCount }, (_, index) => ({
    name: names[index] ?? `Player ${index}`,
    isGoalkeeper: hasGoalkeeper && index === 0,
  }));
  return { name: 'Reds', colour: '#E5383B', players };
}

function getMarkerBoxes({ markers, height }) {
  const halfHeight = MARKER_HEIGHT / 2 / height;
  return markers.map(({ x, y, width }) => ({
    left: x - width / 2,
    right: x + width / 2,
    top: y - halfHeight,
    bottom: y + halfHeight,
  }));
}

const SIDE_SIZES = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 22];
const LAYOUTS = SIDE_SIZES.flatMap((sizeA) =>
  SIDE_SIZES.flatMap((sizeB) =>
    [true, false].map((hasGoalkeeper) =>
      computePitchLayout({ teamA: buildTeam(sizeA, hasGoalkeeper), teamB: buildTeam(sizeB) }),
    ),
  ),
);

test('no two markers overlap at any pair of side sizes', () => {
  const overlaps = LAYOUTS.map(getMarkerBoxes).flatMap((boxes) =>
    boxes.filter((box, index) =>
      boxes
        .slice(index + 1)
        .some(
          ({ left, right, top, bottom }) =>
            left < box.right && right > box.left && top < box.bottom && bottom > box.top,
        ),
    ),
  );
  expect(overlaps).toEqual([]);
});

test('every marker is within the pitch', () => {
  const edges = LAYOUTS.flatMap(getMarkerBoxes).flatMap(Object.values);
  expect(edges.filter((edge) => edge < 0 || edge > 1)).toEqual([]);
});

test('every marker is in the half of its side', () => {
  const misplaced = LAYOUTS.flatMap(({ orientation, markers }) =>
    markers.filter(
      ({ side, x, y }) => (orientation === 'landscape' ? x : y) < 0.5 !== (side === 'teamA'),
    ),
  );
  expect(misplaced).toEqual([]);
});

test.each([
  [5, 5, 'landscape'],
  [6, 4, 'portrait'],
])('%i against %i is %s', (sizeA, sizeB, orientation) => {
  const layout = computePitchLayout({ teamA: buildTeam(sizeA), teamB: buildTeam(sizeB) });
  expect(layout.orientation).toBe(orientation);
});

test('a side without a goalkeeper leaves the goal empty', () => {
  const { markers } = computePitchLayout({ teamA: buildTeam(7, false), teamB: buildTeam(7) });
  const goalDepth = 1 - markers.find((marker) => marker.isGoalkeeper).y;
  expect(Math.min(...markers.map(({ y }) => y))).toBeGreaterThan(goalDepth);
});

test('labels distinguish equal first names across both sides', () => {
  const { markers } = computePitchLayout({
    teamA: buildTeam(2, true, ['Dev Patel', 'Sam Okafor']),
    teamB: buildTeam(1, true, ['Sam Reid']),
  });
  expect(markers.map(({ label }) => label)).toEqual(['Dev', 'Sam O', 'Sam R']);
});
