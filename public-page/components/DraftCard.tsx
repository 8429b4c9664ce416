import { lightColours } from '@/theme/palette';

import { Shirt } from './Shirt';

function formatProgress(inCount: number, requiredCount: number): string {
  if (inCount === 0) return `Nobody’s in yet · ${requiredCount} needed`;
  if (inCount < requiredCount) return `${inCount} in · ${requiredCount - inCount} more needed`;
  return `${inCount} in · enough for a game`;
}

/** Stands in for the pitch before there are teams, with one shirt for each player needed. */
export function DraftCard({ size, inCount }: { size: number; inCount: number }) {
  const requiredCount = 2 * size;
  return (
    <section className="turf draft">
      <h2 className="heading">Teams not picked yet</h2>
      <div className="draft-shirts" style={{ gridTemplateColumns: `repeat(${size}, auto)` }}>
        {Array.from({ length: requiredCount }, (_, index) => (
          <Shirt key={index} colour={index < inCount ? lightColours.accent : undefined} />
        ))}
      </div>
      <p className="draft-progress">{formatProgress(inCount, requiredCount)}</p>
    </section>
  );
}
