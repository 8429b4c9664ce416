export function LateChangeScreen() {
  return null;
}
