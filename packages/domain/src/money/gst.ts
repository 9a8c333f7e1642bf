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

/** `INV/26-27/000001`: the 16 characters that Rule 46 allows. Past 999,999 the hyphen makes room. */
export function invoiceNumber(issuedAt: Date, serial: number): string {
  const start = financialYear(issuedAt);
  const years = [start, start + 1].map((year) => String(year).slice(2));
  return `INV/${years.join(serial > 999_999 ? '' : '-')}/${String(serial).padStart(6, '0')}`;
}
