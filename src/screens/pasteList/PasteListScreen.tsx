export function PasteListScreen() {
  return null;
}
