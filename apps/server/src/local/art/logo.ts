import { CREAM, palettes, type PaletteName } from './palettes';
import { box, circle, line, moved, oval, rasterise, shape, times, type Picture } from './svg';

type Draw = (colours: { mark: string; accent: string; ground: string }) => string[];

const PETAL = 'M50 70C38 58 38 40 50 26C62 40 62 58 50 70Z';

const emblems = {
  cup: ({ mark, accent, ground }): string[] => [
    shape('M32 44H68L62 74Q61 78 57 78H43Q39 78 38 74Z', mark),
    line('M34 53H66', ground, 2.5),
    line('M44 37c-6-6 5-8 0-15M56 37c-6-6 5-8 0-15', accent, 3.5),
  ],
  blockPrint: ({ mark, accent }): string[] => [
    times(8, (i) =>
      moved(`rotate(${i * 45} 50 50)`, [shape('M50 41Q41 30 50 19Q59 30 50 41Z', mark)]),
    ),
    circle(50, 50, 5, accent),
  ],
  lotus: ({ mark, accent }): string[] => [
    ...[-76, 76, -38, 38].map((angle, i) =>
      moved(`rotate(${angle} 50 70) translate(50 70) scale(.78) translate(-50 -73)`, [
        shape(PETAL, i < 2 ? mark : accent),
      ]),
    ),
    shape(PETAL, mark),
  ],
  peaks: ({ mark, accent, ground }): string[] => [
    circle(65, 35, 8, accent),
    shape('M19 70L41 32L56 57L63 48L81 70Z', mark),
    line('M40 71q10-6 3-11t0-10', ground, 3),
  ],
  wave: ({ mark, accent }): string[] =>
    [8, 18, 26, 14, 6].map((reach, i) =>
      line(`M${26 + i * 12} ${50 - reach}v${reach * 2}`, i === 2 ? accent : mark, 7),
    ),
  kettlebell: ({ mark, accent }): string[] => [
    line('M38 46C28 20 72 20 62 46', mark, 6),
    shape('M39 77A21 21 0 1 1 61 77Z', mark),
    shape('M53 46L42 61H49L47 72L58 57H51Z', accent),
  ],
  coinPot: ({ mark, accent, ground }): string[] => [
    circle(50, 28, 8, accent),
    shape('M38 77C14 62 28 40 50 40C72 40 86 62 62 77Z', mark),
    line('M42 50H58', ground, 3.5),
  ],
  arch: ({ mark, accent, ground }): string[] => [
    shape('M29 76V48Q29 32 50 21Q71 32 71 48V76Z', mark),
    shape('M39 77V53Q39 43 50 36Q61 43 61 53V77Z', ground),
    circle(50, 58, 5, accent),
  ],
  die: ({ mark, accent, ground }): string[] => [
    moved('rotate(14 50 50)', [
      box(27, 27, 46, 46, mark, 11),
      circle(39, 39, 4.5, ground),
      circle(50, 50, 4.5, accent),
      circle(61, 61, 4.5, ground),
    ]),
  ],
  rabbit: ({ mark, accent, ground }): string[] => [
    ...[42, 58].flatMap((x) => [oval(x, 36, 6.5, 17, mark), oval(x, 35, 2.5, 10, accent)]),
    oval(50, 62, 20, 17, mark),
    circle(43, 60, 2.2, ground),
    circle(57, 60, 2.2, ground),
    circle(50, 66, 2.4, accent),
  ],
  book: ({ mark, accent }): string[] => [
    shape('M48 74Q37 66 23 68V40Q37 38 48 46ZM52 74Q63 66 77 68V40Q63 38 52 46Z', mark),
    circle(50, 30, 6.5, accent),
  ],
  spark: ({ mark, accent }): string[] => [
    shape('M47 24Q50 50 74 53Q50 56 47 80Q44 56 20 53Q44 50 47 24Z', mark),
    circle(68, 32, 5, accent),
  ],
} satisfies Record<string, Draw>;

export type Emblem = keyof typeof emblems;

/** An emblem on a plain ground, 256 pixels square, that bears a round crop. */
export function drawLogo(emblem: Emblem, palette: PaletteName): Promise<Picture> {
  const { main: ground, accent } = palettes[palette];
  return rasterise(
    [box(0, 0, 100, 100, ground), ...emblems[emblem]({ mark: CREAM, accent, ground })],
    { width: 100, height: 100, scale: 2.56 },
  );
}
