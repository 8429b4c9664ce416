export function SyncBadge(_props: { collection: string; id: string }) {
  return null;
}
