export type AddressRoute =
  { to: 'page' } | { to: 'app'; path: string } | { to: 'system'; url: string } | { to: 'nowhere' };

/** `intent://pay?…#Intent;scheme=upi;end` is Chrome's wrapping of `upi://pay?…`. */
function unwrapIntent(address: string): string {
  const [, target, scheme] =
    /^intent:\/\/(.*)#Intent;(?:.*;)?scheme=([\w.+-]+);/.exec(address) ?? [];
  return target && scheme ? `${scheme}://${target}` : address;
}

const withoutQuery = (address: string): string => address.replace(/[?#].*/, '');

/** Both `seedha://instagram/done?a=b` and `https://host/instagram/done?a=b` give `/instagram/done?a=b`. */
const appPathOf = (address: string): string =>
  address.replace(/^https?:\/\/[^/]+\/|^[\w.+-]+:\/+/, '/').replace(/#.*/, '');

/** Where an address that a hosted page wants to load should go. */
export function routeAddress(address: string, returnUrl: string): AddressRoute {
  if (withoutQuery(address) === withoutQuery(returnUrl))
    return { to: 'app', path: appPathOf(address) };
  if (/^(https?|about|blob|data):/i.test(address)) return { to: 'page' };
  const url = unwrapIntent(address);
  return /^(file|content|javascript):/i.test(url) ? { to: 'nowhere' } : { to: 'system', url };
}
