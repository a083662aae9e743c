import { requireOptionalNativeModule } from 'expo';
import type {
  PurchaseResponse,
  StoreBillingModule,
  StorePurchase,
} from '../../../../modules/store-billing';
import type { PurchaseOutcome } from '../../Billing';
import { createNativeBilling } from './nativeBilling';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));

const storeModule = jest.mocked<StoreBillingModule>({
  getPrice: jest.fn(),
  getPurchases: jest.fn(),
  purchase: jest.fn(),
  acknowledge: jest.fn(),
  synchronize: jest.fn(),
  addListener: jest.fn(),
});

function createPurchase(state: StorePurchase['state'], isAcknowledged = false): StorePurchase {
  return { state, token: `${state}-token`, isAcknowledged };
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(requireOptionalNativeModule).mockReturnValue(storeModule);
});

test('asks the store for the price of roadcue_full', async () => {
  storeModule.getPrice.mockResolvedValue('8,99 €');

  expect(await createNativeBilling().getPrice()).toBe('8,99 €');
  expect(storeModule.getPrice).toHaveBeenCalledWith('roadcue_full');
});

describe('getTier', () => {
  test.each<[StorePurchase['state'][], string]>([
    [[], 'free'],
    [['purchased'], 'full'],
    [['pending'], 'free'],
    [['revoked'], 'free'],
    [['revoked', 'purchased'], 'full'],
  ])('maps purchases in the states %j to %s', async (states, expectedTier) => {
    storeModule.getPurchases.mockResolvedValue(states.map((state) => createPurchase(state)));

    expect(await createNativeBilling().getTier()).toBe(expectedTier);
  });

  test('rejects for an unverified purchase, which neither grants nor lowers the tier', async () => {
    storeModule.getPurchases.mockResolvedValue([createPurchase('unverified')]);

    await expect(createNativeBilling().getTier()).rejects.toThrow('verification');
  });

  test('acknowledges only the final purchases that are not yet acknowledged', async () => {
    storeModule.getPurchases.mockResolvedValue([
      createPurchase('purchased', true),
      createPurchase('purchased'),
      createPurchase('pending'),
      createPurchase('unverified'),
      createPurchase('revoked'),
    ]);

    await createNativeBilling().getTier();

    expect(storeModule.acknowledge.mock.calls).toEqual([['purchased-token'], ['revoked-token']]);
  });

  test('grants the tier although the acknowledgement fails', async () => {
    storeModule.getPurchases.mockResolvedValue([createPurchase('purchased')]);
    storeModule.acknowledge.mockRejectedValue(new Error('responseCode=12'));

    expect(await createNativeBilling().getTier()).toBe('full');
  });
});

describe('purchaseFull', () => {
  test.each<[PurchaseResponse['status'], StorePurchase['state'][], PurchaseOutcome]>([
    ['completed', ['purchased'], 'purchased'],
    ['completed', ['pending'], 'pending'],
    ['completed', ['unverified'], 'unavailable'],
    ['deferred', [], 'pending'],
    ['cancelled', [], 'cancelled'],
  ])('maps the status %s with %j to %s', async (status, states, expectedOutcome) => {
    const purchases = states.map((state) => createPurchase(state));
    storeModule.purchase.mockResolvedValue({ status, purchases });

    expect(await createNativeBilling().purchaseFull()).toBe(expectedOutcome);
  });

  test('acknowledges a new purchase', async () => {
    const purchases = [createPurchase('purchased')];
    storeModule.purchase.mockResolvedValue({ status: 'completed', purchases });

    await createNativeBilling().purchaseFull();

    expect(storeModule.acknowledge).toHaveBeenCalledWith('purchased-token');
  });

  test('grants a product that the account already owns', async () => {
    storeModule.purchase.mockResolvedValue({ status: 'alreadyOwned', purchases: [] });
    storeModule.getPurchases.mockResolvedValue([createPurchase('purchased', true)]);

    expect(await createNativeBilling().purchaseFull()).toBe('purchased');
  });

  test('reports a store error as unavailable', async () => {
    storeModule.purchase.mockRejectedValue(new Error('responseCode=3'));

    expect(await createNativeBilling().purchaseFull()).toBe('unavailable');
  });
});

test('restore reads the purchases after the store has synchronised', async () => {
  storeModule.getPurchases.mockResolvedValue([]);
  storeModule.synchronize.mockImplementation(async () => {
    await Promise.resolve();
    storeModule.getPurchases.mockResolvedValue([createPurchase('purchased', true)]);
  });

  expect(await createNativeBilling().restore()).toBe('full');
});

test('subscribe listens to the purchases event until it is unsubscribed', () => {
  const [listener, remove] = [jest.fn(), jest.fn()];
  storeModule.addListener.mockReturnValue({ remove });

  createNativeBilling().subscribe(listener)();

  expect(storeModule.addListener).toHaveBeenCalledWith('onPurchasesChanged', listener);
  expect(remove).toHaveBeenCalledTimes(1);
});

test('a build without the module behaves as a store that cannot answer', async () => {
  jest.mocked(requireOptionalNativeModule).mockReturnValue(null);
  const billing = createNativeBilling();

  await expect(billing.getTier()).rejects.toThrow('StoreBilling');
  await expect(billing.getPrice()).rejects.toThrow('StoreBilling');
  expect(await billing.purchaseFull()).toBe('unavailable');
});
