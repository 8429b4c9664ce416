export function PastMatchScreen() {
  return null;
}
