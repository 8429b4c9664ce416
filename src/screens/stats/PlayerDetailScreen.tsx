export function PlayerDetailScreen() {
  return null;
}
