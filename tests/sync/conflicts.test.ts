import { planKeepCurrent, planRestore, planUndoRestore } from '../../src/domain/sync/conflicts';
import {
  dropResponse,
  EVENT_ID,
  openSyncedPhones,
  syncInOrder,
} from '../support/sync/syncedPhones';

const listLosingTitles = (phone) => phone.listConflicts().map(({ losing }) => losing.title);

async function createConflict() {
  const phones = await openSyncedPhones();
  await phones.first.rename('Earlier');
  await phones.second.rename('Later');
  await syncInOrder(phones.first, phones.second, phones.first);
  return phones;
}

describe('concurrent edits', () => {
  test.each([
    ['first', 'second'],
    ['second', 'first'],
  ])('the later one wins and the other is kept when the %s phone syncs first', async (...names) => {
    const phones = await openSyncedPhones();
    await phones.first.rename('Earlier');
    await phones.second.rename('Later');

    await syncInOrder(phones[names[0]], phones[names[1]], phones[names[0]]);

    for (const phone of [phones.first, phones.second]) {
      expect(phone.getEvent().title).toBe('Later');
      expect(listLosingTitles(phone)).toEqual(['Earlier']);
    }
  });

  test('equal content is not a conflict', async () => {
    const { first, second } = await openSyncedPhones();
    await first.rename('Same');
    await second.rename('Same');

    await syncInOrder(first, second);

    expect(second.listConflicts()).toEqual([]);
  });

  test('an edit that loses to a deletion is kept', async () => {
    const { first, second } = await openSyncedPhones();
    await first.rename('Edited');
    await second.stores.events.setDeleted(EVENT_ID, true);

    await syncInOrder(second, first);

    expect(first.getEvent()).toBeUndefined();
    expect(listLosingTitles(first)).toEqual(['Edited']);
  });

  test('a change of unit does not undo an edit of the event', async () => {
    const { first, second } = await openSyncedPhones();
    await first.rename('Edited');
    await second.stores.events.updateDisplay(EVENT_ID, { unit: 'weeks' });

    await syncInOrder(first, second);

    expect(second.getEvent().title).toBe('Edited');
    expect(second.listConflicts()).toEqual([]);
  });

  test('resets on two devices both survive', async () => {
    const { first, second } = await openSyncedPhones();
    const reset = { eventId: EVENT_ID, resetAt: '2027-01-09T12:00:00.000Z' };
    await first.stores.events.addReset({ ...reset, note: 'first' });
    await second.stores.events.addReset({ ...reset, note: 'second' });

    await syncInOrder(first, second, first);

    for (const phone of [first, second]) {
      const notes = phone.listChildren('reset').map(({ note }) => note);
      expect(notes.sort()).toEqual(['first', 'second']);
    }
  });

  test('achievements merge by earliest unlock and highest progress', async () => {
    const { first, second } = await openSyncedPhones();
    const saveAchievement = (phone, unlockedAt, progress) =>
      phone.save({
        type: 'achievement',
        id: 'shares',
        content: { code: 'shares', target: 5, unlockedAt, progress },
      });
    await saveAchievement(first, '2027-01-02T00:00:00.000Z', 7);
    await saveAchievement(second, '2027-01-05T00:00:00.000Z', 5);

    await syncInOrder(first, second);

    expect(second.getTables().achievement.get('shares')).toMatchObject({
      unlockedAt: '2027-01-02T00:00:00.000Z',
      progress: 7,
    });
  });
});

describe('consecutive edits', () => {
  test('an edit of the current version applies even if the clock is a day behind', async () => {
    const { first, second } = await openSyncedPhones();
    second.services.device.setNow('2027-01-09T14:00:00.000Z');
    await second.rename('Edited');

    await syncInOrder(second, first);

    expect(first.getEvent().title).toBe('Edited');
    expect(first.listConflicts()).toEqual([]);
  });

  test('an edit after a lost response does not conflict with its predecessor', async () => {
    const { first } = await openSyncedPhones();
    await first.rename('One');
    first.interceptNextResponse('pushChanges', dropResponse);
    await first.sync();
    await first.rename('Two');

    await first.sync();

    expect(first.getEvent()).toMatchObject({ title: 'Two', syncState: 'synced' });
    expect(first.listConflicts()).toEqual([]);
  });

  test('an edit made during a push follows it without a conflict', async () => {
    const { first, second } = await openSyncedPhones();
    await first.rename('One');
    first.interceptNextResponse('pushChanges', () => first.rename('Two'));

    await syncInOrder(first, second);

    expect(second.getEvent().title).toBe('Two');
    expect(second.listConflicts()).toEqual([]);
  });
});

describe('review', () => {
  test('restoring a losing version reaches the other device and ends the conflict', async () => {
    const { first, second } = await createConflict();

    await first.stores.records.getState().save(planRestore(first.listConflicts()[0]));
    await syncInOrder(first, second);

    expect(second.getEvent().title).toBe('Earlier');
    expect(second.listConflicts()).toEqual([]);
  });

  test('undoing a restore brings back both versions', async () => {
    const { first } = await createConflict();
    const [conflict] = first.listConflicts();
    await first.stores.records.getState().save(planRestore(conflict));

    await first.stores.records.getState().save(planUndoRestore(conflict));

    expect(first.getEvent().title).toBe('Later');
    expect(listLosingTitles(first)).toEqual(['Earlier']);
  });

  test('dismissing a losing version on two devices is not a new conflict', async () => {
    const { first, second } = await createConflict();
    for (const phone of [first, second]) {
      await phone.stores.records.getState().save(planKeepCurrent(phone.listConflicts()[0]));
    }

    await syncInOrder(first, second);

    expect(second.getTables().losingVersion.size).toBe(0);
  });

  test('a conflict is no longer offered after 7 days', async () => {
    const { first } = await createConflict();

    first.services.device.setNow('2027-01-17T14:00:00.000Z');

    expect(first.listConflicts()).toEqual([]);
  });
});
