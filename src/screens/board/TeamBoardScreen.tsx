export function TeamBoardScreen() {
  return null;
}
