export function EmailTeamSheetScreen() {
  return null;
}
