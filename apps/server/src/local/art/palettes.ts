export interface Palette {
  wash: string;
  tint: string;
  main: string;
  deep: string;
  accent: string;
}

export const CREAM = '#FFF9EF';
export const INK = '#261C24';
export const GOLD = '#F2B53C';
export const LEAF = '#3F7D58';

export const palettes = {
  clay: { wash: '#FBE9DA', tint: '#F2C6A5', main: '#C9572F', deep: '#6E2A18', accent: '#F2B53C' },
  indigo: { wash: '#E6E9F8', tint: '#BDC6EE', main: '#3D4BA8', deep: '#1E2660', accent: '#F4A38C' },
  rose: { wash: '#FCE8EA', tint: '#F5BFC6', main: '#C43F63', deep: '#6B1D38', accent: '#F7C873' },
  pine: { wash: '#E5F1E4', tint: '#B7D8BA', main: '#2F7D5B', deep: '#174534', accent: '#F3C969' },
  plum: { wash: '#F0E7F7', tint: '#D5BFEA', main: '#7646A8', deep: '#38205C', accent: '#FFB37A' },
  haldi: { wash: '#FEF3D3', tint: '#F9DC8C', main: '#D98A12', deep: '#5F3B0E', accent: '#D9553F' },
  teal: { wash: '#DFF2F2', tint: '#A9DADB', main: '#16808A', deep: '#0C434C', accent: '#FF9A76' },
  slate: { wash: '#ECEDEF', tint: '#C9CED6', main: '#46536A', deep: '#1C2230', accent: '#FF7A59' },
} satisfies Record<string, Palette>;

export type PaletteName = keyof typeof palettes;

export const allPalettes: Palette[] = Object.values(palettes);
