export function VerifyEmailNotice() {
  return null;
}
