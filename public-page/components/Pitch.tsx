import { useCallback, useState } from 'react';

import { computePitchLayout, MARKER_HEIGHT } from '@/domain/formation';
import type { TeamSheet } from '@/domain/teamSheet';
import { getGoalkeeperColour, getPitchMarkings } from '@/theme/pitchMarkings';

import { Shirt } from './Shirt';

/** The pitch's width on a 390-point phone; a wider pitch is magnified. */
const BASE_WIDTH = 358;
/** Keeps a portrait pitch within the height of a laptop screen. */
const MAX_SCALES = { landscape: 1.5, portrait: 1.15 };

function useElementWidth() {
  const [width, setWidth] = useState(BASE_WIDTH);
  const observeElement = useCallback((element: HTMLDivElement) => {
    const observer = new ResizeObserver(() => setWidth(element.clientWidth));
    observer.observe(element);
    return () => observer.disconnect();
  }, []);
  return [width, observeElement] as const;
}

export function Pitch({ sheet }: { sheet: TeamSheet }) {
  const [elementWidth, observeElement] = useElementWidth();
  const { orientation, height, markers } = computePitchLayout(sheet);
  const goalkeeperColour = getGoalkeeperColour([sheet.teamA.colour, sheet.teamB.colour]);
  const scale = Math.min(Math.max(1, elementWidth / BASE_WIDTH), MAX_SCALES[orientation]);
  const width = elementWidth / scale;

  return (
    <div
      ref={observeElement}
      className="turf pitch"
      data-orientation={orientation}
      role="img"
      aria-label="Both teams on the pitch"
      style={{ height: height * scale }}
    >
      <svg className="pitch-markings" viewBox={`0 0 ${width} ${height}`}>
        <path d={getPitchMarkings(orientation, width, height)} />
      </svg>
      {markers.map((marker, index) => (
        <div
          key={index}
          className="pitch-marker"
          style={{
            left: `${marker.x * 100}%`,
            top: `${marker.y * 100}%`,
            width: marker.width * width,
            height: MARKER_HEIGHT,
            transform: `translate(-50%, -50%) scale(${scale})`,
          }}
        >
          <Shirt
            colour={marker.isGoalkeeper ? goalkeeperColour : sheet[marker.side].colour}
            label={marker.initials}
          />
          <p dir="auto">{marker.label}</p>
        </div>
      ))}
    </div>
  );
}
