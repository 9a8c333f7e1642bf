import { crc32, deflateRawSync } from 'node:zlib';

function numbers(...fields) {
  return Buffer.concat(
    fields.map(([bytes, value]) => {
      const field = Buffer.alloc(bytes);
      field.writeUIntLE(value, 0, bytes);
      return field;
    }),
  );
}

/** `claimedSize` lets each entry lie about how large it is unpacked. */
export function zip(files, { claimedSize } = {}) {
  const [entries, directory] = [[], []];
  let offset = 0;
  for (const [path, content] of Object.entries(files)) {
    const [name, packed] = [Buffer.from(path), deflateRawSync(content)];
    const sizes = [packed.length, claimedSize ?? Buffer.byteLength(content)].map((n) => [4, n]);
    const facts = numbers(
      [2, 20],
      [2, 0],
      [2, 8],
      [4, 0],
      [4, crc32(content)],
      ...sizes,
      [2, name.length],
      [2, 0],
    );
    const entry = Buffer.concat([numbers([4, 0x04034b50]), facts, name, packed]);
    directory.push(
      numbers([4, 0x02014b50], [2, 20]),
      facts,
      Buffer.alloc(10),
      numbers([4, offset]),
      name,
    );
    entries.push(entry);
    offset += entry.length;
  }
  const listing = Buffer.concat(directory);
  const count = [2, entries.length];
  const end = numbers(
    [4, 0x06054b50],
    [4, 0],
    count,
    count,
    [4, listing.length],
    [4, offset],
    [2, 0],
  );
  return Buffer.concat([...entries, listing, end]);
}

function cell(value, address) {
  if (value === null) return '';
  if (value instanceof Date)
    return `<c r="${address}" s="1"><v>${value / 86_400_000 + 25_569}</v></c>`;
  if (typeof value === 'number') return `<c r="${address}"><v>${value}</v></c>`;
  return `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
}

function rowsXml(rows) {
  const row = (values, n) =>
    `<row r="${n}">${values.map((value, column) => cell(value, String.fromCharCode(65 + column) + n)).join('')}</row>`;
  return rows.map((values, index) => row(values, index + 1)).join('');
}

/** An XLSX file from `{ sheetName: rows }`. In place of rows, a sheet may give its XML. */
export function workbook(sheets) {
  const KIND = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const each = (write) => Object.entries(sheets).map(([name, rows], n) => write(n + 1, name, rows));
  const tabs = each((n, name) => `<sheet name="${name}" sheetId="${n}" r:id="s${n}"/>`);
  const links = each(
    (n) => `<Relationship Id="s${n}" Type="${KIND}/worksheet" Target="worksheets/sheet${n}.xml"/>`,
  );
  const parts = each((n, _, rows) => [
    `xl/worksheets/sheet${n}.xml`,
    `<worksheet><sheetData>${typeof rows === 'string' ? rows : rowsXml(rows)}</sheetData></worksheet>`,
  ]);
  return zip({
    'xl/workbook.xml': `<workbook xmlns:r="${KIND}"><sheets>${tabs.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${links.join('')}</Relationships>`,
    'xl/styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    ...Object.fromEntries(parts),
  });
}
