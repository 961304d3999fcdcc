import { createAdminDependencies } from '../../tests/support/emulatorAdmin';
import {
  buildLogin,
  createEmulatorPhone,
  createSignedInClient,
} from '../../tests/support/emulatorClient';
import { setPremium } from '../../tests/support/premium';
import { openStores } from '../../tests/support/testStores';

async function openSignedInStores(login) {
  const client = await createSignedInClient(login);
  return { ...(await openStores(createEmulatorPhone(client))), login: client.login };
}

async function readPremium({ entitlement }) {
  await entitlement.getState().refresh();
  return entitlement.getState().isPremium;
}

async function signUp({ services, account, entitlement }) {
  await services.auth.signUp(buildLogin());
  await account.getState().refresh();
  await entitlement.getState().refresh();
}

test('a purchase made while signed out is linked at sign-in', async () => {
  const stores = await openStores(createEmulatorPhone());
  await setPremium(stores);
  await signUp(stores);

  const { uid } = stores.account.getState().user;
  const document = await createAdminDependencies().firestore.doc(`entitlements/${uid}`).get();
  expect(document.data()).toMatchObject({ premium: true, productId: 'yonday_premium_monthly' });
});

test("a purchase gives Premium to the account's other device", async () => {
  const first = await openSignedInStores();
  await setPremium(first);
  expect(await readPremium(await openSignedInStores(first.login))).toBe(true);
});

test("a refund ends Premium on the account's other device", async () => {
  const first = await openSignedInStores();
  const second = await openSignedInStores(first.login);
  await setPremium(first);
  await readPremium(second);

  first.services.billing.setStatus('refunded');

  expect([await readPremium(first), await readPremium(second)]).toEqual([false, false]);
});

describe('a second account on the device that made the purchase', () => {
  let stores;

  beforeEach(async () => {
    stores = await openSignedInStores();
    await setPremium(stores);
    await stores.services.auth.signOut();
    await signUp(stores);
  });

  test('does not take the purchase by signing in', () => {
    expect(stores.entitlement.getState()).toMatchObject({
      isPremium: true,
      isLinkedElsewhere: true,
      hasAccountEntitlement: false,
    });
  });

  test('takes the purchase by restoring it', async () => {
    await stores.entitlement.getState().restore();
    expect(stores.entitlement.getState().hasAccountEntitlement).toBe(true);
    expect(await readPremium(await openSignedInStores(stores.login))).toBe(false);
  });
});
