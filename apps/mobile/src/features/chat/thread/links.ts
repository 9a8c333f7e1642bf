export interface Piece {
  text: string;
  isLink: boolean;
}

const address = /(https:\/\/[\p{L}\p{N}][^\s<>"\p{Cf}]*)/iu;

/** How much of a match is the address, without the full stop or bracket of the sentence around it. */
function linkLength(match: string): number {
  let end = match.length;
  const closers = match.includes('(') ? `.,!?;:'’”।]` : `.,!?;:'’”।])`;
  while (closers.includes(match.charAt(end - 1))) end--;
  return end;
}

/** Splits a message around its https addresses. Anything else stays text. */
export function piecesOf(message: string): Piece[] {
  return message.split(address).flatMap((text, index) => {
    if (index % 2 === 0) return { text, isLink: false };
    const end = linkLength(text);
    return [
      { text: text.slice(0, end), isLink: true },
      { text: text.slice(end), isLink: false },
    ];
  });
}
