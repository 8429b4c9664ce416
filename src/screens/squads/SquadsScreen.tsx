export function SquadsScreen() {
  return null;
}
