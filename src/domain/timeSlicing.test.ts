import { mapInSlices } from './timeSlicing';

/** Each call of the returned function takes 5 ms on a mocked clock. */
function createSlowIdentity() {
  let nowMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => nowMs);
  return jest.fn((item) => {
    nowMs += 5;
    return item;
  });
}

afterEach(() => jest.restoreAllMocks());

test('a timer runs after the first slice', async () => {
  const mapItem = createSlowIdentity();
  const callCountAtTimer = new Promise((resolve) => {
    setTimeout(() => resolve(mapItem.mock.calls.length), 0);
  });
  await mapInSlices([1, 2, 3, 4, 5], mapItem);
  expect(await callCountAtTimer).toBe(3);
});

test('progress is reported after each slice', async () => {
  const onProgress = jest.fn();
  await mapInSlices([1, 2, 3, 4, 5], createSlowIdentity(), onProgress);
  expect(onProgress.mock.calls).toEqual([[0.6], [1]]);
});
