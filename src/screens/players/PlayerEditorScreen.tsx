export function PlayerEditorScreen() {
  return null;
}
