import { lightColours } from '@/theme/palette';
import { getGoalkeeperColour } from '@/theme/pitchMarkings';

test.each([
  ['red and blue', ['#E5383B', '#2F6FED'], lightColours.goalkeeper],
  ['orange and blue', ['#FF8A1F', '#2F6FED'], lightColours.accent],
  ['orange and lime', ['#FF8A1F', '#C8F53C'], lightColours.text],
])('the goalkeeper colour differs from %s shirts', (_title, teamColours, expected) => {
  expect(getGoalkeeperColour(teamColours)).toBe(expected);
});
