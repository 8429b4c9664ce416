export function GuestUploadScreen() {
  return null;
}
