import type { Actors } from './actors';

export async function playMarketplace(actors: Actors): Promise<void> {
  const creator = await actors.creator({ phone: '+919000000001', name: 'Meera Sharma' });
  const brand = await actors.brand({ phone: '+919000000002', name: 'Chai Chowk' });
  for (const status of [
    'in_progress',
    'submitted',
    'changes_requested',
    'approved',
    'paid',
    'cancelled',
  ] as const) {
    await actors.deal(status, { brand, creator });
  }
  await actors.campaign(brand);
}
