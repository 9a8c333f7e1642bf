import type { Category } from '@seedha/domain';
import { CREAM, GOLD, INK, LEAF, type Palette } from './palettes';
import { box, circle, line, moved, oval, shape, times } from './svg';

const STEEL = '#D9DCE1';

export const sprig = (x: number, y: number, angle: number): string =>
  moved(`translate(${x} ${y}) rotate(${angle})`, [
    line('M0 0V-70', LEAF, 2),
    times(3, (i) =>
      shape(`M0 ${-22 - i * 18}q-20-2-20-20q20 2 20 20q0-18 20-20q0 18-20 20Z`, LEAF),
    ),
    shape('M0-66q-11-13 0-26q11 13 0 26Z', LEAF),
  ]);

/** Still lifes in a 200-point square. Each stands on the square's lower edge. */
export const subjects: Record<Category, (palette: Palette) => string[]> = {
  fashion: ({ main, deep, accent }) => [
    line('M100 12V198M76 198H124', deep, 5),
    shape(
      'M84 22Q100 38 116 22L140 30L164 92L146 99L132 66L146 168H54L68 66L54 99L36 92L60 30Z',
      main,
    ),
    times(12, (i) => circle(77 + (i % 4) * 15.3, 92 + Math.floor(i / 4) * 20, 3, CREAM)),
    line('M58 157H142M84 23Q100 40 116 23M100 33V70M40 87L54 92M160 87L146 92', accent, 4),
  ],
  food: ({ main, deep, accent }) => [
    line('M44 96C36 28 118 28 110 96', deep, 5),
    shape('M36 168L6 112L20 108L44 136Z', main),
    shape('M42 98H112L130 188Q131 200 118 200H36Q23 200 24 188Z', main),
    shape('M48 98Q77 70 106 98Z', deep),
    circle(77, 80, 6, accent),
    times(5, (i) => circle(45 + i * 16, 160, 4.5, CREAM)),
    line('M31 176H123M36 144H118', accent, 3),
    shape('M142 138H188L181 200H149Z', CREAM),
    shape('M147 152H183L178 196H152Z', '#BE7B45'),
    line('M158 126c-9-10 8-14 0-28M173 126c-9-10 8-14 0-28', CREAM, 3.5),
  ],
  beauty: ({ main, deep, accent }) => [
    sprig(52, 196, -16),
    box(92, 30, 20, 40, deep, 10),
    box(86, 62, 32, 24, GOLD, 3),
    box(70, 84, 64, 116, main, 14),
    box(80, 116, 44, 58, CREAM, 4),
    shape('M102 127q18 24 0 30q-18-6 0-30Z', accent),
    box(140, 166, 54, 34, CREAM, 8),
    box(138, 152, 58, 16, deep, 4),
  ],
  travel: ({ main, deep, accent }) => [
    shape('M-20 200L62 44L144 200Z', main),
    shape('M62 44L85 88L71 81L62 94L52 81L39 88Z', CREAM),
    shape('M70 200L146 82L222 200Z', deep),
    shape('M58 200L100 136L142 200Z', accent),
    shape('M86 200L100 160L114 200Z', INK),
    ...[18, 178].map((x) => shape(`M${x} 138l14 32h-7l11 30h-36l11-30h-7Z`, LEAF)),
  ],
  tech: ({ main, deep, accent }) => [
    box(66, 68, 68, 132, INK, 12),
    box(71, 73, 58, 122, CREAM, 8),
    box(79, 86, 42, 42, accent, 7),
    line('M80 146H120', STEEL, 4),
    line('M80 146H102', main, 4),
    shape('M94 162L110 172L94 182Z', main),
    line('M30 130C14 4 186 4 170 130', deep, 10),
    box(16, 112, 34, 66, main, 16),
    box(150, 112, 34, 66, main, 16),
  ],
  fitness: ({ main, deep, accent }) => [
    box(138, 52, 26, 22, deep, 5),
    box(126, 70, 50, 130, accent, 15),
    shape('M156 100L138 130H149L146 152L164 122H153Z', CREAM),
    line('M46 104C24 40 112 40 90 104', deep, 11),
    shape('M40 200A56 56 0 1 1 96 200Z', main),
    circle(68, 150, 18, CREAM),
  ],
  gaming: ({ main, deep, accent }) => [
    line('M100 96C100 50 150 76 146 20', deep, 4),
    shape(
      'M52 92H148C184 92 210 200 172 200C154 200 148 172 130 172H70C52 172 46 200 28 200C-10 200 16 92 52 92Z',
      main,
    ),
    line('M38 130H70M54 114V146', CREAM, 10),
    times(4, (i) =>
      moved(`rotate(${i * 90} 146 130)`, [circle(146, 115, 7, i % 2 ? CREAM : accent)]),
    ),
    circle(84, 153, 10, deep),
    circle(116, 153, 10, deep),
  ],
  lifestyle: ({ main, deep, accent }) => [
    ...[-30, 0, 30].map((angle) => sprig(72, angle ? 112 : 102, angle)),
    shape('M58 96H86V116C124 140 112 186 94 200H50C32 186 20 140 58 116Z', main),
    line('M41 156l10-9 10 9 11-9 11 9 10-9 10 9', CREAM, 3),
    shape('M128 176H192Q186 200 160 200Q134 200 128 176Z', deep),
    shape('M160 138q20 30 0 35q-20-5 0-35Z', accent),
  ],
  finance: ({ main, deep }) => [
    ...[3, 5, 8].map((coins, pile) =>
      times(coins, (i) =>
        box(16 + pile * 58 + (i % 2) * 3, 187 - i * 14, 50, 13, i % 2 ? GOLD : main, 5),
      ),
    ),
    sprig(158, 89, 0),
    line('M22 124L54 92L72 104L108 58M90 60L108 58L110 76', deep, 6),
  ],
  education: ({ main, deep, accent }) => [
    ...[deep, accent, main].flatMap((cover, i) => [
      box(26 + i * 7, 172 - i * 29, 146 - i * 12, 28, cover, 5),
      box(48 + i * 7, 178 - i * 29, 124 - i * 12, 16, CREAM, 2),
    ]),
    box(70, 82, 64, 31, deep, 8),
    shape('M102 44L168 70L102 96L36 70Z', INK),
    line('M102 70L154 78V104', GOLD, 3.5),
  ],
  parenting: ({ main, deep, accent }) => [
    line('M160 86q-12 44 4 66', deep, 2),
    oval(160, 56, 27, 32, main),
    ...[main, accent, CREAM, deep].map((ring, i) =>
      box(14 + i * 11, 174 - i * 26, 112 - i * 22, 26, ring, 13),
    ),
    circle(70, 81, 16, accent),
    box(140, 152, 48, 48, CREAM, 6),
    shape('M164 162L178 188H150Z', main),
  ],
  entertainment: ({ main, deep, accent }) => [
    line('M56 96C56 168 144 168 144 96M100 152V197M68 197H132', deep, 7),
    box(70, 28, 60, 108, main, 30),
    line('M84 58H116M84 72H116M84 86H116', CREAM, 4),
    line('M40 44q-14 24 0 44M160 44q14 24 0 44', accent, 5),
  ],
  other: ({ main, deep, accent }) => [
    line('M100 88C40 70 76 28 100 88C124 28 160 70 100 88', accent, 8),
    box(44, 112, 112, 88, main, 4),
    box(36, 88, 128, 28, deep, 5),
    box(90, 88, 20, 112, accent),
  ],
};
