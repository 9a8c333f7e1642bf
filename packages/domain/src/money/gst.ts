import { financialYear } from '../calendar';
import { stateOfGstin } from '../india/gstin';
import type { StateCode } from '../india/states';

export const GST_PERCENT = 18;

export interface Gst {
  cgstPaise: number;
  /** Called UTGST where `stateTaxName` says so. */
  sgstPaise: number;
  igstPaise: number;
  gstPaise: number;
  totalPaise: number;
}

const percentHalfUp = (paise: number, percent: number): number =>
  Math.floor((paise * percent + 50) / 100);

/** A registered buyer's GSTIN decides; otherwise the state on their billing address does. */
export function placeOfSupply(buyer: { gstin: string | null; state: StateCode }): StateCode {
  return buyer.gstin ? stateOfGstin(buyer.gstin) : buyer.state;
}

/** Each tax is rounded to the paisa on its own, and then they are added. */
export function gstOn(taxablePaise: number, supplierState: StateCode, place: StateCode): Gst {
  const withinState = supplierState === place;
  const half = withinState ? percentHalfUp(taxablePaise, GST_PERCENT / 2) : 0;
  const igstPaise = withinState ? 0 : percentHalfUp(taxablePaise, GST_PERCENT);
  const gstPaise = 2 * half + igstPaise;
  return {
    cgstPaise: half,
    sgstPaise: half,
    igstPaise,
    gstPaise,
    totalPaise: taxablePaise + gstPaise,
  };
}

/** Before the place of supply is known. Exact for whole rupees, and otherwise within a paisa. */
export function gstEstimate(taxablePaise: number): number {
  return percentHalfUp(taxablePaise, GST_PERCENT);
}

const territoriesWithoutLegislature: readonly StateCode[] = ['04', '26', '31', '35', '38', '97'];

export function stateTaxName(state: StateCode): 'SGST' | 'UTGST' {
  return territoriesWithoutLegislature.includes(state) ? 'UTGST' : 'SGST';
}

/** Tax invoices and credit notes are numbered apart. */
export type Series = 'INV' | 'CRN';

/** `INV/26-27/000001`: the 16 characters that Rule 46 allows. Past 999,999 the hyphen makes room. */
export function invoiceNumber(issuedAt: Date, serial: number, series: Series = 'INV'): string {
  const start = financialYear(issuedAt);
  const years = [start, start + 1].map((year) => String(year).slice(2));
  return `${series}/${years.join(serial > 999_999 ? '' : '-')}/${String(serial).padStart(6, '0')}`;
}

/**
 * The tax on a credit note, given what earlier notes have left of the invoice. It is whatever leaves
 * the right tax on the remainder, so that rounding never credits more than was charged.
 */
export function creditedGst(
  creditPaise: number,
  leftPaise: number,
  supplierState: StateCode,
  place: StateCode,
): Gst {
  const before = gstOn(leftPaise, supplierState, place);
  const after = gstOn(leftPaise - creditPaise, supplierState, place);
  const less = (amount: keyof Gst): number => before[amount] - after[amount];
  return {
    cgstPaise: less('cgstPaise'),
    sgstPaise: less('sgstPaise'),
    igstPaise: less('igstPaise'),
    gstPaise: less('gstPaise'),
    totalPaise: less('totalPaise'),
  };
}
