import { loadSampleEvents, press } from './support/actions';
import { launchPhoneBrowser, waitForApp } from './support/browser';

let browser;
beforeAll(async () => (browser = await launchPhoneBrowser()));
afterAll(() => browser.close());

test('a created event is still there after a reload', async () => {
  const page = await browser.openPhone();
  await press(page, 'Create an event');
  await page.getByLabel('Title', { exact: true }).fill('Concert');
  await press(page, 'Save');
  await press(page, 'Back');

  await page.reload();
  await waitForApp(page);

  expect(await page.getByLabel(/until Concert$/).getAttribute('aria-label')).toBe(
    '23 hours until Concert',
  );
});

test('a dragged card takes its new position', async () => {
  const page = await browser.openPhone({ settings: { sortOrder: 'manual' } });
  await loadSampleEvents(page);

  await page.getByLabel(/until Trip to Lisbon$/).hover();
  await page.mouse.down();
  await page.waitForTimeout(1000);
  await page.mouse.move(195, 380, { steps: 20 });
  await page.mouse.up();
  await page.waitForFunction(() => yonday.stores.records.getState().active.eventOrder.size > 0);

  expect(
    await page
      .getByLabel(/ until /)
      .nth(1)
      .getAttribute('aria-label'),
  ).toMatch(/Trip to Lisbon$/);
});
