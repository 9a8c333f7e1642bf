import { Dice } from '../dice';
import { allPalettes, CREAM, GOLD, INK, type Palette } from './palettes';
import { box, circle, line, oval, rasterise, shape, type Picture } from './svg';

export type Portrait = 'woman' | 'man';

const SKINS = [
  { skin: '#F0C39E', shade: '#DBA57C' },
  { skin: '#DFA779', shade: '#C78B5D' },
  { skin: '#C98C5E', shade: '#AE7248' },
  { skin: '#A96F47', shade: '#8D5835' },
];
const HAIRS = [INK, '#33221E', '#4A2C22'];

const PARTING = 'M31 47C25 15 75 15 69 47C62 43 54 38 50 31C46 38 38 43 31 47Z';
const SWEEP = 'M31 48C24 14 76 14 69 48C66 42 62 38 60 33C52 40 41 41 34 41Z';
const CROP = 'M32 46C24 14 76 14 68 46L65 36Q50 31 35 36Z';
const QUIFF = 'M32 46C27 32 31 25 38 24C44 14 66 17 69 25C72 32 70 40 68 46L64 34Q48 39 36 35Z';
const BEARD = 'M32 48C32 76 68 76 68 48Q65 57 59 55Q50 51 41 55Q35 57 32 48Z';
const MOUSTACHE = 'M42 56Q46 51 50 54Q54 51 58 56Q50 57 42 56Z';

interface Styling {
  behind: string[];
  inFront: string[];
}

function styleWoman(dice: Dice, hair: string, { main }: Palette): Styling {
  const behind = dice.pick([
    [shape('M27 46C25 14 75 14 73 46L77 84H23Z', hair)],
    [shape('M27 46C25 14 75 14 73 46Q78 68 64 69H36Q22 68 27 46Z', hair)],
    [circle(50, 19, 9, hair), oval(50, 42, 21, 20, hair)],
    [oval(50, 42, 25, 24, hair), circle(29, 58, 11, hair), circle(71, 58, 11, hair)],
  ]);
  const inFront = [shape(dice.pick([PARTING, SWEEP]), hair)];
  if (dice.chance(0.7)) inFront.push(circle(31.5, 56, 2.6, GOLD), circle(68.5, 56, 2.6, GOLD));
  if (dice.chance(0.35)) inFront.push(circle(50, 41.5, 1.2, main));
  return { behind, inFront };
}

function styleMan(dice: Dice, hair: string): Styling {
  const whiskers = dice.pick([[], [shape(BEARD, hair)], [shape(MOUSTACHE, hair)]]);
  return { behind: [], inFront: [...whiskers, shape(dice.pick([CROP, QUIFF]), hair)] };
}

const GLASSES = line(
  'M37 47.5a5.5 5.5 0 1 0 11 0a5.5 5.5 0 1 0-11 0M48 47h4M52 47.5a5.5 5.5 0 1 0 11 0a5.5 5.5 0 1 0-11 0',
  INK,
  1.1,
);

/** Whom `drawAvatar` draws for this seed, so that a made-up name can be matched to it. */
export function portraitOf(seed: string): Portrait {
  return new Dice(`portrait ${seed}`).pick(['woman', 'man']);
}

/** Head and shoulders, 192 pixels square, that bear a round crop. */
export function drawAvatar(seed: string): Promise<Picture> {
  const dice = new Dice(`avatar ${seed}`);
  const [ground, clothes] = [dice.pick(allPalettes), dice.pick(allPalettes)];
  const { skin, shade } = dice.pick(SKINS);
  const hair = dice.pick(HAIRS);
  const { behind, inFront } =
    portraitOf(seed) === 'woman' ? styleWoman(dice, hair, clothes) : styleMan(dice, hair);
  const neckline = dice.pick(['M41 74Q50 88 59 74Z', 'M42 74L50 87L58 74Z']);

  return rasterise(
    [
      box(0, 0, 100, 100, ground.tint),
      ...behind,
      shape('M14 100C14 80 30 75 42 73H58C70 75 86 80 86 100Z', clothes.main),
      line(neckline, clothes.accent, 3),
      box(43, 60, 14, 15, shade),
      shape(neckline, shade),
      circle(32, 50, 3.6, shade),
      circle(68, 50, 3.6, shade),
      oval(50, 47, 18, 21, skin),
      ...inFront,
      circle(42.5, 47.5, 1.7, INK),
      circle(57.5, 47.5, 1.7, INK),
      line('M39.5 43.5q3-2 6-.5M54.5 43q3-1.5 6 .5', hair, 1.1),
      line('M48.5 52.5q1.5 1.2 3 0', shade, 1.3),
      shape('M44.5 57.5Q50 59 55.5 57.5Q50 65 44.5 57.5Z', CREAM),
      dice.chance(0.22) ? GLASSES : '',
    ],
    { width: 100, height: 100, scale: 1.92 },
  );
}
