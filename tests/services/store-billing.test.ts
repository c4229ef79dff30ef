import { INACTIVE_STATUS } from '@/lib/entitlement';
import { createStoreBilling } from '@/services/store-billing';

const CONFIG = { productIds: { monthly: 'month', yearly: 'year' }, playPublicKey: 'key' };
const STORE_OFFERS = [
  { productId: 'month', title: 'Monthly', price: '฿0', isBasePlan: false, offerToken: 'promotion' },
  { productId: 'month', title: 'Monthly', price: '฿99', isBasePlan: true, offerToken: 'month-base' },
  { productId: 'year', title: 'Yearly', price: '฿990', isBasePlan: true, offerToken: 'year-base' },
];

function buildPurchase(overrides = {}) {
  return {
    token: 'token',
    productId: 'month',
    state: 'purchased',
    isVerified: true,
    isAcknowledged: true,
    ...overrides,
  };
}

function createBilling(...purchases) {
  const store = {
    queryOffers: jest.fn(async () => STORE_OFFERS),
    queryPurchases: jest.fn(async () => purchases),
    launchPurchase: jest.fn(async ({ productId }) => {
      purchases.push(buildPurchase({ token: 'new', productId, isAcknowledged: false }));
      return 'completed';
    }),
    acknowledgePurchase: jest.fn(async () => {}),
    syncPurchases: jest.fn(async () => {}),
    addListener: jest.fn(),
  };
  return { store, billing: createStoreBilling(store, CONFIG) };
}

describe('offers', () => {
  test('lists the base price of each plan, yearly first', async () => {
    expect(await createBilling().billing.getOffers()).toEqual([
      { id: 'year', title: 'Yearly', price: '฿990', period: 'yearly' },
      { id: 'month', title: 'Monthly', price: '฿99', period: 'monthly' },
    ]);
  });

  test('reports purchases as unavailable when the store knows neither product', async () => {
    const { store, billing } = createBilling();
    store.queryOffers.mockResolvedValue([]);

    await expect(billing.getOffers()).rejects.toMatchObject({ reason: 'unavailable' });
  });
});

describe('status', () => {
  test('has the expiry that the App Store gives', async () => {
    const expiresAt = '2027-02-01T00:00:00.000Z';
    const { billing } = createBilling(buildPurchase({ expiresAtMs: Date.parse(expiresAt) }));

    expect(await billing.getStatus()).toEqual({ active: true, plan: 'monthly', expiresAt });
  });

  test('has no expiry on Google Play', async () => {
    const { billing } = createBilling(buildPurchase({ productId: 'year' }));

    expect(await billing.getStatus()).toEqual({ active: true, plan: 'yearly', expiresAt: null });
  });

  test.each([{ state: 'pending' }, { state: 'inactive' }, { productId: 'other' }])(
    'is inactive for a purchase with %j',
    async (overrides) => {
      expect(await createBilling(buildPurchase(overrides)).billing.getStatus()).toEqual(INACTIVE_STATUS);
    },
  );

  test('rejects when the only paid purchase is unverified', async () => {
    const { billing } = createBilling(buildPurchase({ isVerified: false }));

    await expect(billing.getStatus()).rejects.toMatchObject({ reason: 'unverified' });
  });

  test('rejects, instead of reporting inactive, when the query fails', async () => {
    const { store, billing } = createBilling();
    store.queryPurchases.mockRejectedValue({ code: 'PLAY_2' });

    await expect(billing.getStatus()).rejects.toMatchObject({ reason: 'network' });
  });

  test('asks the store to sync on restore only', async () => {
    const { store, billing } = createBilling();

    await billing.getStatus();
    expect(store.syncPurchases).not.toHaveBeenCalled();
    await billing.restore();
    expect(store.syncPurchases).toHaveBeenCalledTimes(1);
  });

  test('reaches a listener when the store reports a change', async () => {
    const { store, billing } = createBilling(buildPurchase());
    const nextStatus = new Promise((resolve) => billing.addStatusListener(resolve));

    store.addListener.mock.calls[0][1]();

    expect(await nextStatus).toMatchObject({ active: true });
  });
});

describe('acknowledgement', () => {
  test('covers verified, paid purchases only', async () => {
    const { store, billing } = createBilling(
      buildPurchase({ token: 'paid', isAcknowledged: false }),
      buildPurchase({ token: 'expired', isAcknowledged: false, state: 'inactive' }),
      buildPurchase({ token: 'pending', isAcknowledged: false, state: 'pending' }),
      buildPurchase({ token: 'unverified', isAcknowledged: false, isVerified: false }),
      buildPurchase({ token: 'acknowledged' }),
    );

    await billing.getStatus();

    expect(store.acknowledgePurchase.mock.calls).toEqual([['paid'], ['expired']]);
  });

  test('does not withhold Premium when it fails', async () => {
    const { store, billing } = createBilling(buildPurchase({ isAcknowledged: false }));
    store.acknowledgePurchase.mockRejectedValue({ code: 'PLAY_12' });

    expect(await billing.getStatus()).toMatchObject({ active: true });
  });
});

describe('purchase', () => {
  test('activates and acknowledges the bought plan', async () => {
    const { store, billing } = createBilling();

    expect(await billing.purchase('month')).toMatchObject({ active: true, plan: 'monthly', pending: false });
    expect(store.acknowledgePurchase).toHaveBeenCalledWith('new');
  });

  test('replaces the other plan when it is active', async () => {
    const { store, billing } = createBilling(buildPurchase());

    await billing.purchase('year');

    expect(store.launchPurchase).toHaveBeenCalledWith({
      productId: 'year',
      offerToken: 'year-base',
      replacedPurchase: { token: 'token', productId: 'month' },
    });
  });

  test.each(['pending', 'completed'])('is pending when it ends as %s and is not listed', async (outcome) => {
    const { store, billing } = createBilling();
    store.launchPurchase.mockResolvedValue(outcome);

    expect(await billing.purchase('year')).toEqual({ ...INACTIVE_STATUS, pending: true });
  });

  test.each([
    ['PLAY_1', 'cancelled'],
    ['PLAY_3', 'declined'],
    ['PLAY_7', 'alreadyOwned'],
    ['PLAY_6', 'storeFailed'],
    ['STOREKIT_userCancelled', 'cancelled'],
    ['STOREKIT_networkError', 'network'],
    ['STOREKIT_purchaseNotAllowed', 'declined'],
  ])('reports the code %s as %s', async (code, reason) => {
    const { store, billing } = createBilling();
    store.launchPurchase.mockRejectedValue({ code });

    await expect(billing.purchase('year')).rejects.toMatchObject({ reason });
  });
});
