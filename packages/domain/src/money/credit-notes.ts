import { limits } from '../limits';

/** An unpaid invoice must keep something to pay, since only a payment releases the creator's money. */
export function creditLimit(taxableLeftPaise: number, isPaid: boolean): number {
  return isPaid ? taxableLeftPaise : Math.max(taxableLeftPaise - limits.minDealPaise, 0);
}

/** The payer gets back only cash that it sent. Beyond that, the note undoes the tax that it deducted. */
export function cashFreed(
  noteTotalPaise: number,
  { duePaise, tdsPaise }: { duePaise: number; tdsPaise: number },
): number {
  return Math.min(noteTotalPaise, Math.max(duePaise - tdsPaise, 0));
}
