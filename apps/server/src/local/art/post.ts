import type { Category } from '@seedha/domain';
import { Dice } from '../dice';
import { allPalettes, CREAM, type Palette } from './palettes';
import { sprig, subjects } from './subjects';
import { box, circle, line, moved, rasterise, shape, times, type Picture } from './svg';

const [WIDTH, HEIGHT, TABLE] = [400, 500, 400];

const backdrops: ((wall: Palette) => string[])[] = [
  ({ tint }): string[] => [circle(200, 240, 168, tint)],
  ({ tint }): string[] => [shape('M52 400V220Q52 110 200 44Q348 110 348 220V400Z', tint)],
  ({ tint }): string[] => [times(5, (i) => box(20 + i * 80, 0, 40, TABLE, tint))],
  ({ tint }): string[] => [shape('M150 0H400V210L250 400H0V190Z', tint)],
  ({ tint, main, accent }): string[] => [
    box(0, 0, WIDTH, TABLE, tint),
    times(10, (i) => shape(`M${2 + i * 40} 26h36l-18 36Z`, [main, CREAM, accent][i % 3] ?? main)),
    line('M0 26H400', main, 2),
  ],
];

/** A still life in the shape of a feed post, 4:5. */
export function drawPost(seed: string, category: Category, width = 600): Promise<Picture> {
  const dice = new Dice(`post ${seed}`);
  const [wall, subject] = [dice.pick(allPalettes), dice.pick(allPalettes)];
  const size = dice.between(1.3, 1.55);
  const facing = dice.pick([1, -1]);

  return rasterise(
    [
      box(0, 0, WIDTH, HEIGHT, wall.wash),
      ...dice.pick(backdrops)(wall),
      dice.chance(0.4) ? sprig(200 + facing * 196, TABLE + 8, facing * -18) : '',
      box(0, TABLE, WIDTH, HEIGHT - TABLE, wall.deep),
      box(0, TABLE, WIDTH, 62, wall.main),
      box(0, TABLE, WIDTH, 62, `${CREAM}80`),
      times(13, (i) => circle(8 + i * 32, 481, 4, wall.tint)),
      moved(`translate(200 ${TABLE + 30}) scale(${size * facing} ${size}) translate(-100 -200)`, [
        box(4, 196, 192, 9, '#00000022', 4.5),
        ...subjects[category](subject),
      ]),
    ],
    { width: WIDTH, height: HEIGHT, scale: width / WIDTH },
  );
}
