const EXCLUDE_PLUGIN = './modules/store-billing/exclude-plugin.ts';
const STORE_ENVIRONMENT = {
  TALLYSHELF_MONTHLY_PRODUCT_ID: 'month',
  TALLYSHELF_YEARLY_PRODUCT_ID: 'year',
  TALLYSHELF_PLAY_PUBLIC_KEY: 'key',
  TALLYSHELF_TERMS_URL: 'https://tallyshelf.example/terms',
  TALLYSHELF_PRIVACY_URL: 'https://tallyshelf.example/privacy',
};

function loadConfig(environment) {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'test', ...environment });
  jest.resetModules();
  return require('../app.config').default;
}

afterEach(() => jest.restoreAllMocks());

test('excludes the billing module when no store variable is set', () => {
  const config = loadConfig({});

  expect(config.plugins).toContain(EXCLUDE_PLUGIN);
  expect(config.extra.store).toBeUndefined();
});

test('links the billing module when every store variable is set', () => {
  const config = loadConfig(STORE_ENVIRONMENT);

  expect(config.plugins).not.toContain(EXCLUDE_PLUGIN);
  expect(config.extra.store.productIds).toEqual({ monthly: 'month', yearly: 'year' });
});

test.each(Object.keys(STORE_ENVIRONMENT))('fails and names %s when it is missing', (name) => {
  expect(() => loadConfig({ ...STORE_ENVIRONMENT, [name]: '' })).toThrow(`Set ${name} `);
});

test('fails when both plans have the same product id', () => {
  expect(() => loadConfig({ ...STORE_ENVIRONMENT, TALLYSHELF_YEARLY_PRODUCT_ID: 'month' })).toThrow(
    'must differ',
  );
});

test('fails on a URL that is not https', () => {
  expect(() => loadConfig({ TALLYSHELF_UPDATE_URL: 'updates.example' })).toThrow(
    'TALLYSHELF_UPDATE_URL must be',
  );
});

test('disables updates when there is no update URL', () => {
  expect(loadConfig({}).updates).toEqual({ enabled: false });
});

test('leaves the launch check to the app when there is an update URL', () => {
  const url = 'https://updates.example/manifest';

  expect(loadConfig({ TALLYSHELF_UPDATE_URL: url }).updates).toEqual({
    url,
    checkAutomatically: 'ON_ERROR_RECOVERY',
  });
});

test('opts out of Android cloud backup', () => {
  expect(loadConfig({}).android.allowBackup).toBe(false);
});
