const BELOW_TWENTY = [
  '',
  'One',
  'Two',
  'Three',
  'Four',
  'Five',
  'Six',
  'Seven',
  'Eight',
  'Nine',
  'Ten',
  'Eleven',
  'Twelve',
  'Thirteen',
  'Fourteen',
  'Fifteen',
  'Sixteen',
  'Seventeen',
  'Eighteen',
  'Nineteen',
];
const TENS = ['', '', 'Twenty', 'Thirty', 'Forty', 'Fifty', 'Sixty', 'Seventy', 'Eighty', 'Ninety'];
const SCALES = [
  [1_00_00_000, 'Crore'],
  [1_00_000, 'Lakh'],
  [1000, 'Thousand'],
  [100, 'Hundred'],
] as const;

function inWords(whole: number): string {
  const scale = SCALES.find(([size]) => whole >= size);
  if (scale) {
    const [size, name] = scale;
    return `${inWords(Math.floor(whole / size))} ${name} ${inWords(whole % size)}`.trim();
  }
  return (
    BELOW_TWENTY[whole] ??
    [TENS[Math.floor(whole / 10)], inWords(whole % 10)].filter(Boolean).join('-')
  );
}

/** As invoices write it: `Rupees One Lakh Twenty-Five Thousand and Fifty Paise Only`. */
export function rupeesInWords(paise: number): string {
  const fraction = paise % 100 ? ` and ${inWords(paise % 100)} Paise` : '';
  return `Rupees ${inWords(Math.floor(paise / 100)) || 'Zero'}${fraction} Only`;
}
