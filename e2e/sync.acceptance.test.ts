import { loadSampleEvents, press } from './support/actions';
import { launchPhoneBrowser } from './support/browser';
import { setOnline, signIn, signUp, waitForText, waitUntilSynced } from './support/sync';

let browser;

beforeAll(async () => {
  browser = await launchPhoneBrowser();
});

afterAll(() => browser.close());

async function openSyncedPhones() {
  const first = await browser.openPhone({ now: null });
  const second = await browser.openPhone({ now: null });
  await loadSampleEvents(first);
  await signIn(second, await signUp(first));
  await waitUntilSynced(first);
  await waitForText(second, 'Trip to Lisbon');
  return [first, second];
}

async function renameTrip(page, title) {
  await press(page, /until Trip to Lisbon/);
  await press(page, 'Edit');
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await press(page, 'Save');
  await waitForText(page, 'You’re offline');
}

test('acceptance check 8: a title edited offline shows in a second browser within 30 s', async () => {
  const [first, second] = await openSyncedPhones();
  await setOnline(first, false);
  await renameTrip(first, 'Lisbon and Porto');

  await setOnline(first, true);
  await waitForText(second, 'Lisbon and Porto', 30_000);

  expect(await second.getByLabel(/until Trip to Lisbon/).count()).toBe(0);
});
