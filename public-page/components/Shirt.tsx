import {
  SHIRT_OUTLINE_PATH,
  SHIRT_SHADE_COLOUR,
  SHIRT_SHADE_PATH,
  SHIRT_VIEW_BOX,
} from '@/theme/artwork';
import { getReadableColour } from '@/theme/contrast';

/** Without `colour` the shirt is an empty outline. */
export function Shirt({ colour, label }: { colour?: string; label?: string }) {
  return (
    <svg className={colour ? 'shirt' : 'shirt shirt-empty'} viewBox={SHIRT_VIEW_BOX} aria-hidden>
      <path className="shirt-outline" d={SHIRT_OUTLINE_PATH} fill={colour ?? 'none'} />
      {colour && <path d={SHIRT_SHADE_PATH} fill={SHIRT_SHADE_COLOUR} />}
      {colour && label && (
        <text x="32" y="42" fill={getReadableColour(colour)}>
          {label}
        </text>
      )}
    </svg>
  );
}
