import { getEntitlement, hasPremium, INACTIVE_STATUS, toCachedStatus } from '@/lib/entitlement';

const EXPIRES_AT = '2027-01-10T12:00:00.000Z';
const ACTIVE = { premiumActive: true, premiumExpiresAt: EXPIRES_AT };
const NOW = new Date('2027-01-01T00:00:00.000Z');

test.each([
  ['at the moment of expiry', EXPIRES_AT, 'active', true],
  ['1 ms after expiry', '2027-01-10T12:00:00.001Z', 'grace', true],
  ['exactly 3 days after expiry', '2027-01-13T12:00:00.000Z', 'grace', true],
  ['3 days and 1 ms after expiry', '2027-01-13T12:00:00.001Z', 'lapsed', false],
])('evaluates a cached subscription %s', (_, timestamp, entitlement, isPremium) => {
  expect(getEntitlement(ACTIVE, new Date(timestamp))).toBe(entitlement);
  expect(hasPremium(ACTIVE, new Date(timestamp))).toBe(isPremium);
});

test('is free when there has never been a subscription', () => {
  expect(getEntitlement({ premiumActive: false, premiumExpiresAt: null }, NOW)).toBe('free');
});

test('gives no grace period once the store reports the subscription inactive', () => {
  expect(getEntitlement({ ...ACTIVE, ...toCachedStatus(INACTIVE_STATUS, NOW) }, NOW)).toBe('lapsed');
});

test('caches the plan and expiry of an active status', () => {
  expect(toCachedStatus({ active: true, plan: 'yearly', expiresAt: EXPIRES_AT }, NOW)).toEqual({
    ...ACTIVE,
    premiumPlan: 'yearly',
    premiumCheckedAt: NOW.toISOString(),
  });
});

test('trusts a status with no expiry for 30 days', () => {
  const cached = toCachedStatus({ active: true, plan: 'monthly', expiresAt: null }, NOW);

  expect(cached.premiumExpiresAt).toBe('2027-01-31T00:00:00.000Z');
});

test('keeps Premium while the store reports it active past its expiry', () => {
  const now = new Date('2027-01-20T00:00:00.000Z');

  expect(hasPremium(toCachedStatus({ active: true, plan: 'monthly', expiresAt: EXPIRES_AT }, now), now)).toBe(
    true,
  );
});
