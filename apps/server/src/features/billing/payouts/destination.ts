import type { Secrets } from '../../../platform';
import type { PayoutDestination } from '../payment-gateway';

const SEAL = 'payout destination';

export function sealDestination(secrets: Secrets, destination: PayoutDestination): string {
  return secrets.seal(SEAL, JSON.stringify(destination));
}

export function unsealDestination(secrets: Secrets, sealed: string): PayoutDestination {
  return JSON.parse(secrets.unseal(SEAL, sealed)) as PayoutDestination;
}

/** Enough for its owner to know it by: `me•••@okhdfcbank`, `HDFC •••• 7890`. */
export function maskDestination(destination: PayoutDestination): string {
  return destination.method === 'upi'
    ? destination.upiId.replace(/^([^@]{0,2})[^@]+/, '$1•••')
    : `${destination.ifsc.slice(0, 4)} •••• ${destination.accountNumber.slice(-4)}`;
}

/** The same for one account, whoever enters it and under whatever name. */
export function fingerprintOf(secrets: Secrets, destination: PayoutDestination): string {
  const account =
    destination.method === 'upi'
      ? destination.upiId
      : `${destination.ifsc.slice(0, 4)}/${destination.accountNumber}`;
  return secrets.sign('payout fingerprint', account);
}
