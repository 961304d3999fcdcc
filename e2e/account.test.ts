import { buildLogin } from '../tests/support/emulatorClient';
import { loadSampleEvents, navigate, press } from './support/actions';
import { launchPhoneBrowser, waitForApp } from './support/browser';

let browser;

beforeAll(async () => {
  browser = await launchPhoneBrowser();
});

afterAll(() => browser.close());

async function signUp(page) {
  const login = buildLogin();
  await navigate(page, 'Settings');
  await press(page, 'Sign in');
  await press(page, 'New here? Create an account');
  await page.getByLabel('Email', { exact: true }).fill(login.email);
  await page.getByLabel('Password', { exact: true }).fill(login.password);
  await press(page, 'Create account');
  await page.getByText('Signed in with email').waitFor();
  return login;
}

test('the login survives a restart', async () => {
  const page = await browser.openPhone({ now: null });
  const { email } = await signUp(page);

  await page.reload();
  await waitForApp(page);
  await navigate(page, 'Settings');

  expect(await page.getByText('@example.com').first().textContent()).toBe(email);
});

test('deleting the account leaves its synced events on the phone with no owner', async () => {
  const page = await browser.openPhone({ now: null });
  await loadSampleEvents(page);
  const { password } = await signUp(page);
  await page.evaluate(() => yonday.stores.sync.getState().syncNow());

  await press(page, 'Delete account');
  await page.getByLabel('Confirm your password').fill(password);
  await press(page, 'Delete account');
  await page.getByText('Your account is deleted').waitFor();

  expect(
    await page.evaluate(() => yonday.stores.records.getState().active.event.get('sample-trip')),
  ).toMatchObject({ ownerId: null, revision: 0, syncState: 'local' });
});

test('the app makes no Firebase request while signed out', async () => {
  const page = await browser.openPhone({ now: null });
  const requestOrigins = new Set();
  page.on('request', (request) => requestOrigins.add(new URL(request.url()).origin));

  await page.reload();
  await waitForApp(page);
  await loadSampleEvents(page);
  await navigate(page, 'Settings');
  await page.waitForLoadState('networkidle');

  expect([...requestOrigins]).toEqual([new URL(page.url()).origin]);
});
