import { routeAddress } from './hostedAddress';

test.each([
  ['seedha://payments/7?status=ok#_', { to: 'app', path: '/payments/7?status=ok' }],
  ['https://bank.example/otp', { to: 'page' }],
  ['https://bank.example/?next=seedha://payments/7', { to: 'page' }],
  ['upi://pay?pa=shop@bank', { to: 'system', url: 'upi://pay?pa=shop@bank' }],
  [
    'intent://pay?pa=shop@bank#Intent;package=app.example;scheme=upi;end',
    { to: 'system', url: 'upi://pay?pa=shop@bank' },
  ],
  ['file:///data/secrets', { to: 'nowhere' }],
  ['intent://data#Intent;scheme=content;end', { to: 'nowhere' }],
])('a hosted page that asks for %s', (address, route) => {
  expect(routeAddress(address, 'seedha://payments/7')).toEqual(route);
});
