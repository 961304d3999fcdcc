import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { registerBackgroundTask } from './phoneBackgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));

async function runRegisteredTask(run) {
  await registerBackgroundTask(run);
  const [, executeTask] = defineTask.mock.lastCall;
  return executeTask();
}

test('registers the task that it defines', async () => {
  await registerBackgroundTask(jest.fn());
  expect(registerTaskAsync).toHaveBeenCalledWith(defineTask.mock.lastCall[0], {
    minimumInterval: 60,
  });
});

test('reports success when run resolves', async () => {
  expect(await runRegisteredTask(async () => undefined)).toBe(BackgroundTaskResult.Success);
});

test('reports failure when run rejects', async () => {
  const run = () => Promise.reject(new Error('The database did not open'));
  expect(await runRegisteredTask(run)).toBe(BackgroundTaskResult.Failed);
});
