import fc from 'fast-check';

import { resolveConcurrentEdits } from './resolveConcurrentEdits';

function buildEdit(deviceId, fields = {}) {
  const version = {
    type: 'event',
    id: 'trip',
    content: { title: deviceId },
    updatedAt: '2027-01-10T14:00:00.000Z',
    deletedAt: null,
    ...fields,
  };
  return { deviceId, version };
}

test('the result does not depend on the order of arrival', () => {
  const fieldsArbitrary = fc.record({
    updatedAt: fc.constantFrom('2027-01-10T14:00:00.000Z', '2027-01-10T14:00:00.001Z'),
    deletedAt: fc.constantFrom(null, '2027-01-10T14:00:00.000Z'),
    content: fc.record({ title: fc.constantFrom('One', 'Two') }),
  });
  fc.assert(
    fc.property(fieldsArbitrary, fieldsArbitrary, (firstFields, secondFields) => {
      const [first, second] = [buildEdit('a', firstFields), buildEdit('b', secondFields)];
      expect(resolveConcurrentEdits(first, second)).toEqual(resolveConcurrentEdits(second, first));
    }),
    { seed: 1 },
  );
});

test('the greater device id wins a tie', () => {
  expect(resolveConcurrentEdits(buildEdit('a'), buildEdit('b')).winner.deviceId).toBe('b');
});

test('opening a capsule on two devices keeps the earlier time without a conflict', () => {
  const buildOpening = (deviceId, openedAt) =>
    buildEdit(deviceId, { type: 'capsule', content: { message: 'Hello', openedAt } });

  const { mergedContent, loser } = resolveConcurrentEdits(
    buildOpening('a', '2027-01-01T00:00:00.000Z'),
    buildOpening('b', '2027-01-02T00:00:00.000Z'),
  );

  expect(mergedContent.openedAt).toBe('2027-01-01T00:00:00.000Z');
  expect(loser).toBeUndefined();
});

test('capsules with different messages conflict', () => {
  const buildCapsule = (message) =>
    buildEdit(message, { type: 'capsule', content: { message, openedAt: null } });

  const { loser } = resolveConcurrentEdits(buildCapsule('a'), buildCapsule('b'));

  expect(loser.content.message).toBe('a');
});
