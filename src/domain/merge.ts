export interface RecordVersion {
  deleted: boolean;
  updatedAt: number;
  mutationId: string;
}

/** Tests whether `candidate` follows `current` in the total order (deleted, updatedAt, mutationId). */
export function isNewerVersion(candidate: RecordVersion, current: RecordVersion): boolean {
  if (candidate.deleted !== current.deleted) return candidate.deleted;
  if (candidate.updatedAt !== current.updatedAt) return candidate.updatedAt > current.updatedAt;
  return candidate.mutationId > current.mutationId;
}

/** Returns the newer version, or `local` when both are the same version. */
export function mergeRecords<Value extends RecordVersion>(local: Value, remote: Value): Value {
  return isNewerVersion(remote, local) ? remote : local;
}
