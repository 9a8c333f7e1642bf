import { appPaths, type Schemas } from '@seedha/api';
import { formatRupees, tanInput, tdsInput, utrInput } from '@seedha/domain';
import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { client, replyOf } from '@/api';
import { useRequestForm, type RequestForm } from '@/ui';
import { forgetPaymentStatus } from '../payment/usePayment';

export type Bill = Schemas['Bill'];
export type BillLine = Schemas['BillLine'];

interface TransferValues {
  utr: string;
  hasTds: boolean;
  tan: string;
  /** By deal. Blank where nothing was deducted. */
  tds: Record<string, string | null | undefined>;
}

export interface TransferForm extends RequestForm<TransferValues> {
  tdsPaise: number;
  heldPaise: number;
  /** The bill, less TDS and what has already arrived. */
  toSendPaise: number;
  /** Until it is mended, the amount to send is not known. */
  hasFaultyTds: boolean;
}

/** The TDS fields, filled with an amount for each invoice. */
export function tdsFields(
  lines: BillLine[],
  paiseOf: (line: BillLine) => number,
): TransferValues['tds'] {
  const typed = (paise: number): string => (paise ? formatRupees(paise).replace('₹', '') : '');
  return Object.fromEntries(lines.map((line) => [line.dealId, typed(paiseOf(line))]));
}

function schemaFor({ lines }: Bill): z.ZodType<unknown, TransferValues> {
  const amounts = lines.map((line) => [line.dealId, tdsInput(line.taxablePaise)] as const);
  return z.discriminatedUnion('hasTds', [
    z.object({
      hasTds: z.literal(true),
      tan: tanInput,
      tds: z.object(Object.fromEntries(amounts)),
      utr: utrInput,
    }),
    z.object({
      hasTds: z.literal(false),
      tan: z.string(),
      tds: z.record(z.string(), z.string()),
      utr: utrInput,
    }),
  ]);
}

function sendTransfer(bill: Bill, values: TransferValues): Promise<Schemas['Payment']> {
  const dealIds = bill.lines.map((line) => line.dealId);
  const lines = dealIds.flatMap((dealId) => {
    const amount = values.tds[dealId]?.trim();
    return amount ? [{ dealId, amount }] : [];
  });
  // An earlier try's TDS stands until it is replaced.
  const withdrawn =
    bill.tan && bill.transferSoFar?.tdsPaise ? { tan: bill.tan, lines: [] } : undefined;
  const tds = values.hasTds ? { tan: values.tan, lines } : withdrawn;
  return replyOf(client.POST('/transfers', { body: { dealIds, utr: values.utr, tds } }));
}

export function useTransferForm(bill: Bill): TransferForm {
  const form = useRequestForm({
    schema: schemaFor(bill),
    defaultValues: {
      utr: '',
      hasTds: Boolean(bill.transferSoFar?.tdsPaise),
      tan: bill.tan ?? '',
      tds: tdsFields(bill.lines, (line) => line.tdsPaise),
    },
    send: (values) => sendTransfer(bill, values),
    onSuccess: (payment) => {
      forgetPaymentStatus();
      router.replace(appPaths.payment(payment.id));
    },
    keepAs: `transfer:${bill.reference}`,
    quiet: true,
    refresh: false,
  });
  const [hasTds, tds] = useWatch({ control: form.control, name: ['hasTds', 'tds'] });
  const deducted = (line: BillLine): number =>
    tdsInput(line.taxablePaise).safeParse(tds[line.dealId]).data ?? 0;
  const tdsPaise = hasTds ? bill.lines.reduce((sum, line) => sum + deducted(line), 0) : 0;
  const heldPaise = bill.transferSoFar?.heldPaise ?? 0;
  const toSendPaise = Math.max(bill.totalPaise - tdsPaise - heldPaise, 0);
  const isFaulty = (line: BillLine): boolean =>
    Boolean(tds[line.dealId]?.trim()) &&
    !tdsInput(line.taxablePaise).safeParse(tds[line.dealId]).success;
  const hasFaultyTds = hasTds && bill.lines.some(isFaulty);
  return { ...form, tdsPaise, heldPaise, toSendPaise, hasFaultyTds };
}
