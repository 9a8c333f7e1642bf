import type { ReactNode } from 'react';

const outlines = {
  alert: 'M12 3 2 20h20L12 3Zm0 7v4m0 3v.01',
  back: 'M20 12H4m6-6-6 6 6 6',
  brand: 'M4 4h8l9 9-8 8-9-9V4Zm4.5 4.5v.01',
  check: 'm5 13 4.5 4.5L19 7',
  external: 'M14 4h6v6m0-6-9 9m7 1v6H4V6h6',
  moon: 'M20 14.5A8.5 8.5 0 1 1 9.5 4 7.5 7.5 0 0 0 20 14.5Z',
  signOut: 'M10 4H4v16h6m0-8h11m-4-4 4 4-4 4',
  sun: 'M8 12a4 4 0 1 0 8 0 4 4 0 0 0-8 0Zm4-10v2m0 16v2M2 12h2m16 0h2M5 5l1.5 1.5m11 11L19 19M5 19l1.5-1.5m11-11L19 5',
};

export type IconName = keyof typeof outlines;

export function Icon({ name, size = 20 }: { name: IconName; size?: number }): ReactNode {
  return (
    <svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 24 24"
      fill="none"
      stroke="currentColor"
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <path d={outlines[name]} />
    </svg>
  );
}
