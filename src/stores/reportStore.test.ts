import { signInTestUser } from '../../tests/support/fakeCloud';
import { createTestServices } from '../../tests/support/testServices';
import { launchStores } from '../../tests/support/testStores';
import { BackendError } from '../services/backend/Backend';

const REPORT = {
  category: 'bug',
  text: 'The widget is blank',
  replyAddress: '',
  diagnostics: null,
};

async function launchWithIntake({ isOnline = true } = {}) {
  const services = createTestServices();
  services.device.overrides.setState({ isOnline });
  const intake = jest.fn(async () => ({}));
  services.backend.handlers.submitIssueReport = intake;
  return { ...(await launchStores(services)), intake };
}

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => undefined));
afterEach(() => jest.restoreAllMocks());

test('a report is sent while signed out', async () => {
  const { reports, intake } = await launchWithIntake();

  expect(await reports.getState().submit(REPORT)).toBe('sent');
  expect(intake.mock.calls).toEqual([[{ ...REPORT, id: expect.any(String) }]]);
});

test('an offline report is sent once, however often the device reconnects', async () => {
  const { reports, intake, services } = await launchWithIntake({ isOnline: false });
  expect(await reports.getState().submit(REPORT)).toBe('queued');

  for (const isOnline of [true, false, true]) services.device.overrides.setState({ isOnline });
  await flushPromises();

  expect(intake).toHaveBeenCalledTimes(1);
});

test('a queued report is sent at the next launch', async () => {
  const { reports, intake, services, stop } = await launchWithIntake({ isOnline: false });
  await reports.getState().submit(REPORT);
  stop();
  services.device.overrides.setState({ isOnline: true });

  await launchStores(services);
  await flushPromises();

  expect(intake).toHaveBeenCalledTimes(1);
});

test.each(['deadline-exceeded', 'resource-exhausted'])(
  'after %s the report is retried with the same id',
  async (code) => {
    const { reports, intake } = await launchWithIntake();
    intake.mockRejectedValueOnce(new BackendError(code, code));
    expect(await reports.getState().submit(REPORT)).toBe('queued');

    await reports.getState().sendQueued();

    expect(intake.mock.calls[1]).toEqual(intake.mock.calls[0]);
  },
);

test.each([
  ['9 characters', { text: '123456789' }],
  ['only spaces', { text: ' '.repeat(20) }],
  ['2,001 characters', { text: 'a'.repeat(2001) }],
  ['an invalid reply address', { replyAddress: 'me@' }],
])('a report with %s is rejected', async (_name, fields) => {
  const { reports } = await launchWithIntake();

  await expect(reports.getState().submit({ ...REPORT, ...fields })).rejects.toThrow();
});

test('an emoji counts as one character', async () => {
  const { reports } = await launchWithIntake();

  expect(await reports.getState().submit({ ...REPORT, text: '🎉'.repeat(2000) })).toBe('sent');
});

test('a report refused for a deleted account is sent after the sign-out', async () => {
  const stores = await launchWithIntake();
  await signInTestUser(stores);
  stores.intake.mockRejectedValueOnce(new BackendError('permission-denied', 'Deleted'));
  await stores.reports.getState().submit(REPORT);

  await stores.account.getState().signOut({ shouldKeepEvents: true });
  await flushPromises();

  expect(stores.intake).toHaveBeenCalledTimes(2);
});
