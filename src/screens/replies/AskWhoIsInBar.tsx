export function AskWhoIsInBar(_props: { squadId: string }) {
  return null;
}
