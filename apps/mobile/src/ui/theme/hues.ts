import { useScheme } from './theme';
import type { Scheme, Tint } from './tokens';

const hue = (
  ink: string,
  fill: string,
  darkInk: string,
  darkFill: string,
): Record<Scheme, Tint> => ({
  light: { ink, fill },
  dark: { ink: darkInk, fill: darkFill },
});

/** Colours that tell things apart, such as categories and initials, and mean nothing else. */
const hues = {
  rose: hue('#A3194F', '#FCE7EF', '#FFA6C6', '#40192A'),
  orange: hue('#9A3D00', '#FFECDD', '#FFB685', '#3F2412'),
  plum: hue('#85259B', '#F7E8FB', '#E7ABF7', '#361C3F'),
  sky: hue('#075C8C', '#E1F1FB', '#8FD0F9', '#132E40'),
  blue: hue('#2747B8', '#E7ECFD', '#A9BCFF', '#1E2750'),
  green: hue('#2C6414', '#E9F5DF', '#A8DD8A', '#1F3316'),
  violet: hue('#5B32B8', '#EFE9FD', '#C8B3FF', '#2D2150'),
  teal: hue('#06645F', '#DEF4F1', '#7EDCD2', '#113331'),
  gold: hue('#735400', '#FBF1CF', '#EDCD6B', '#372D10'),
  slate: hue('#4B5163', '#ECEEF3', '#BEC4D6', '#292C3A'),
};

export type Hue = keyof typeof hues;

export function useHue(name: Hue): Tint {
  return hues[name][useScheme()];
}

/** The same name always gets the same hue. */
export function hueOf(name: string): Hue {
  const names = Object.keys(hues) as Hue[];
  const sum = name.split('').reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return names[sum % names.length] ?? 'slate';
}
