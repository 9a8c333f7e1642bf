import { parse } from 'csv-parse/sync';
import { expect } from 'vitest';
import { as } from './calls';
import { readPdf } from './pdf';
import { desk } from './transfers';

export async function bytesAt(world, link) {
  const response = await fetch(world.url + (await link).url);
  expect(response.status).toBe(200);
  return Buffer.from(await response.arrayBuffer());
}

export const csvAt = async (world, link) =>
  parse(await bytesAt(world, link), { bom: true, columns: true });

export const pdfAt = async (world, link) => readPdf(await bytesAt(world, link));

export const paiseOf = (rupees) => Math.round(Number(rupees) * 100);

export const invoiceOf = async ({ id, brand }) => (await as(brand).getDeal({ dealId: id })).invoice;

export async function credit(world, deal, amount, reason = 'One story was not posted') {
  const { id: invoiceId } = await invoiceOf(deal);
  return (await desk(world)).issueCreditNote({ invoiceId, amount, reason });
}

/** `at` is a time of day in India. */
export function moveClockTo(world, at) {
  world.clock.moveTo(new Date(`${at}+05:30`));
  world.actors.signAdminOut();
}
