export function ShareSheet(_props: { matchId: string; onClose(): void }) {
  return null;
}
