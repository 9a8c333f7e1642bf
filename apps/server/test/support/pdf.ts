import { inflateSync } from 'node:zlib';

function decodeString(literal) {
  const escapes = { n: '\n', r: '\r', t: '\t', b: '\b', f: '\f' };
  const bytes = Buffer.from(
    literal.replace(/\\(.)/gs, (_, character) => escapes[character] ?? character),
    'latin1',
  );
  return bytes[0] === 0xfe ? bytes.subarray(2).swap16().toString('utf16le') : bytes.toString();
}

/** Reads one of our own PDFs with Node alone: its lines, and what was drawn for each. */
export function readPdf(bytes) {
  const file = bytes.toString('latin1');
  const content = [...file.matchAll(/\/Length (\d+)[^>]*\/FlateDecode[^>]*>>\nstream\n/g)]
    .map(({ 0: head, 1: length, index }) =>
      inflateSync(bytes.subarray(index + head.length, index + head.length + Number(length))),
    )
    .map((stream) => stream.toString('latin1'))
    .filter((stream) => stream.includes('/ActualText'))
    .join('\n');

  const spans = content.matchAll(/\/ActualText \(((?:\\.|[^\\)])*)\)(.*?)\nEMC/gs);
  const lines = [...spans].map(([, literal, drawing]) => ({
    text: decodeString(literal),
    glyphs: [...drawing.matchAll(/<([0-9a-f]+)>/g)].flatMap(([, hex]) => hex.match(/.{4}/g)),
    boxes: drawing.match(/^S$/gm)?.length ?? 0,
    /** Points above the foot of the page. */
    height: Number(/ ([\d.-]+) Tm/.exec(drawing)?.[1]),
  }));
  return {
    lines,
    text: lines.map((line) => line.text).join(' '),
    pages: file.match(/\/Type \/Page\n/g).length,
  };
}
