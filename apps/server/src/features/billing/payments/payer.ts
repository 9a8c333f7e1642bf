import { roleAllows } from '@seedha/domain';
import type { Row, Tx } from '../../../platform';
import { roleOn } from '../../brands';
import type { Recipients } from '../../notifications';

/** Who hears about a payment: its payer while they may still pay for all of it, and otherwise the owner. */
export async function payerOf(
  tx: Tx,
  { id, payerId, organisationId }: Row<'payments'>,
): Promise<Recipients> {
  const brands = await tx
    .selectFrom('allocations')
    .innerJoin('deals', 'deals.id', 'allocations.dealId')
    .select((eb) => ['brandId', roleOn(eb.ref('deals.brandId'), payerId).as('role')])
    .distinct()
    .where('paymentId', '=', id)
    .execute();
  const brandId = brands[0]?.brandId;
  if (brands.every(({ role }) => role && roleAllows(role, 'pay')))
    return { userIds: [payerId], brandId };
  const { ownerId } = await tx
    .selectFrom('organisations')
    .select('ownerId')
    .where('id', '=', organisationId)
    .executeTakeFirstOrThrow();
  return { userIds: [ownerId], brandId };
}
