import type { Face, Family } from './fonts';

/** Text that one face can shape. Without a face, it is a single character that no face has. */
export interface Run {
  text: string;
  face: Face | undefined;
}

const DEVANAGARI = /[\p{Script=Devanagari}।॥]/u;
/** The two joiners are left in, since they choose between Hindi letter forms. */
const INVISIBLE = /(?!\p{Join_Control})\p{Default_Ignorable_Code_Point}/gu;

/** Most text, and every amount. Splitting it into characters would be most of a long table's cost. */
const PLAIN_LATIN = /^[ -~₹−]+$/;

const segmenter = new Intl.Segmenter('hi');

/** What a reader takes for one character, such as `त्रि` or an emoji. */
export function charactersOf(text: string): string[] {
  return Array.from(segmenter.segment(text), ({ segment }) => segment);
}

function faceFor(character: string, { latin, devanagari }: Family): Face | undefined {
  const faces = DEVANAGARI.test(character) ? [devanagari] : [latin, devanagari];
  const codePoints = Array.from(character, (part) => part.codePointAt(0) ?? 0);
  return faces.find((face) => codePoints.every((point) => face.hasGlyphForCodePoint(point)));
}

/** A font shapes a whole run by the rules of its first letter, so each script needs its own. */
export function runsOf(text: string, family: Family): Run[] {
  if (PLAIN_LATIN.test(text)) return [{ text, face: family.latin }];
  const runs: Run[] = [];
  for (const character of charactersOf(text.replace(INVISIBLE, ''))) {
    const face = faceFor(character, family);
    const last = runs.at(-1);
    if (face && last?.face === face) last.text += character;
    else runs.push({ text: character, face });
  }
  return runs;
}
