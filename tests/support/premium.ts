/** Starts or lapses the fake store's subscription, and waits until the stores reflect it. */
export async function setPremium(stores, isPremium = true) {
  stores.services.billing.setStatus(isPremium ? 'active' : 'expired');
  await stores.entitlement.getState().refresh();
}
