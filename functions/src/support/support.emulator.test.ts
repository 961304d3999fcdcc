import { randomUUID } from 'node:crypto';

import { fakeAppInfo } from '../../../dev/fakeAppInfo';
import { getLegalText } from '../../../src/i18n/legalText';
import { createAdminDependencies } from '../../../tests/support/emulatorAdmin';
import {
  createEmulatorClient,
  createEmulatorPhone,
  createSignedInClient,
} from '../../../tests/support/emulatorClient';
import { launchStores } from '../../../tests/support/testStores';
import { getViewerLocale } from '../sharing/page/getViewerLocale';
import { renderLegalPage } from './legalPage';
import { submitIssueReport } from './submitIssueReport';

function buildReport(fields = {}) {
  const content = { category: 'bug', text: 'The widget is blank', replyAddress: '' };
  return { id: randomUUID(), ...content, diagnostics: null, ...fields };
}

async function readReport(id) {
  return (await createAdminDependencies().firestore.doc(`issueReports/${id}`).get()).data();
}

async function submitAndRead(client, fields) {
  const report = buildReport(fields);
  await client.call('submitIssueReport', report);
  return readReport(report.id);
}

describe('submitIssueReport', () => {
  test('stores what a signed-out phone queued offline, diagnostics included', async () => {
    const services = createEmulatorPhone();
    services.device.overrides.setState({ isOnline: false });
    const reports = (await launchStores(services)).reports.getState();
    const diagnostics = await reports.collectDiagnostics();
    await reports.submit(buildReport({ diagnostics }));

    services.device.overrides.setState({ isOnline: true });
    await reports.sendQueued();

    expect(services.backend.calls).toHaveLength(1);
    expect(await readReport(services.backend.calls[0].request.id)).toMatchObject({
      text: 'The widget is blank',
      ownerId: null,
      priority: false,
      diagnostics,
    });
  });

  test('ignores priority and ownerId in the request', async () => {
    const client = await createSignedInClient();

    const stored = await submitAndRead(client, { priority: true, ownerId: 'other' });

    expect(stored).toMatchObject({ priority: false, ownerId: client.uid });
  });

  test.each([
    ['2200-01-01T00:00:00.000Z', true],
    ['2020-01-01T00:00:00.000Z', false],
  ])('with an entitlement that expires at %s, priority is %s', async (expiresAt, priority) => {
    const client = await createSignedInClient();
    await createAdminDependencies()
      .firestore.doc(`entitlements/${client.uid}`)
      .set({ premium: true, productId: 'monthly', expiresAt });

    expect(await submitAndRead(client)).toMatchObject({ priority });
  });

  test('a repeated id does not replace the stored report', async () => {
    const client = await createSignedInClient();
    const id = randomUUID();
    const first = await submitAndRead(client, { id });

    expect(await submitAndRead(client, { id, text: 'A different description' })).toEqual(first);
  });

  test.each([
    ['short text', { text: 'Too short' }],
    ['an unknown category', { category: 'urgent' }],
    ['a path as its id', { id: '../users/other' }],
  ])('refuses a report with %s', async (_name, fields) => {
    const call = createEmulatorClient().call('submitIssueReport', buildReport(fields));

    await expect(call).rejects.toMatchObject({ code: 'invalid-argument' });
  });

  test('refuses the eleventh report in an hour from one signed-out caller', async () => {
    const dependencies = createAdminDependencies();
    const caller = { uid: null, ipAddress: randomUUID() };
    const submitReport = () => submitIssueReport(dependencies, buildReport(), caller);
    for (let index = 0; index < 10; index++) await submitReport();

    await expect(submitReport()).rejects.toMatchObject({ code: 'resource-exhausted' });
  });
});

describe('legalPage', () => {
  const fetchPage = (path) =>
    fetch(`${createEmulatorClient().backend.getFunctionUrl('legalPage')}${path}`);

  test.each([
    ['/privacy', 'Privacy policy'],
    ['/terms', 'Terms of use'],
  ])('%s serves "%s" with the publisher', async (path, title) => {
    const html = await (await fetchPage(path)).text();

    expect(html).toContain(`<h1>${title}</h1>`);
    expect(html).toContain(fakeAppInfo.publisher.email);
  });

  test('an unknown path is not found', async () => {
    expect((await fetchPage('/other')).status).toBe(404);
  });

  test("markup in the publisher's name is escaped", () => {
    const { locale } = getViewerLocale(['en']);
    const text = getLegalText('terms', { ...fakeAppInfo.publisher, name: '<b>A & B' }, locale);

    expect(renderLegalPage(text, locale)).toContain('&lt;b&gt;A &amp; B');
  });
});
