import { useState } from 'react';
import { useMe } from '@/session';
import type { Invoice } from '../InvoiceParts';

export interface Ticks {
  ids: string[];
  onChange: (ids: string[]) => void;
  /** The listed invoices that are unpaid, of brands that this member may pay for. */
  payableIds: string[];
  /** The ticked ones. With none ticked, all for which no money has been sent. */
  toPay: Invoice[];
}

export function useTicks(listed: Invoice[]): Ticks {
  const { workspaces } = useMe();
  const [ids, onChange] = useState<string[]>([]);
  const payingFor = workspaces.filter(({ can }) => can.includes('pay')).map(({ id }) => id);
  const payable = listed.filter(({ paidAt, brandId }) => !paidAt && payingFor.includes(brandId));
  const ticked = payable.filter(({ id }) => ids.includes(id));
  return {
    ids: ticked.map(({ id }) => id),
    onChange,
    payableIds: payable.map(({ id }) => id),
    toPay: ticked.length > 0 ? ticked : payable.filter((invoice) => !invoice.transferPaymentId),
  };
}
