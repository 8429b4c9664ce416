export function HeadToHeadScreen() {
  return null;
}
