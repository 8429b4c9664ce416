const CIRCLE = 'M12 3a9 9 0 1 0 0 18a9 9 0 0 0 0-18Z';

const ICON_PATHS = {
  in: `${CIRCLE}M8 12.4l2.7 2.7L16 9.4`,
  maybe: `${CIRCLE}M9.6 9.7a2.4 2.4 0 1 1 3.6 2.1c-.8.5-1.2.9-1.2 1.7M12 16.5v.1`,
  out: `${CIRCLE}M9 9l6 6M15 9l-6 6`,
  alert: `${CIRCLE}M12 7.5v5.3M12 16.3v.1`,
  offline:
    'M2.5 9a14 14 0 0 1 3.6-2.5M10.5 5.2A14 14 0 0 1 21.5 9M5.5 12.6a9.5 9.5 0 0 1 4-2.3M16 11a9.5 9.5 0 0 1 2.5 1.6M8.8 16a5 5 0 0 1 6.4 0M12 19.5v.1M4 4l16 16',
  unlinked:
    'M11 6.5l1.3-1.3a4.6 4.6 0 0 1 6.5 6.5L17.5 13M13 17.5l-1.3 1.3a4.6 4.6 0 0 1-6.5-6.5L6.5 11M8 3v2.5M3 8h2.5M16 21v-2.5M21 16h-2.5',
  locked:
    'M7 11h10a2 2 0 0 1 2 2v5a2 2 0 0 1-2 2H7a2 2 0 0 1-2-2v-5a2 2 0 0 1 2-2ZM8 11V8a4 4 0 0 1 8 0v3',
  flag: 'M6 21V4M6 4.5h12l-2.5 4 2.5 4H6',
};

export type IconName = keyof typeof ICON_PATHS;

export function Icon({ name }: { name: IconName }) {
  return (
    <svg className="icon" viewBox="0 0 24 24" aria-hidden>
      <path d={ICON_PATHS[name]} />
    </svg>
  );
}
