import { INITIAL_CURSOR } from '../../../src/domain/sync/protocol';
import { DAY_MS, HOUR_MS } from '../../../src/domain/time/localTime';
import { createSeededRandom } from './seededRandom';
import { makeRandomEdit } from './simulatedEdits';
import { createSimulatedPhone } from './simulatedPhone';
import { assertConverged, assertNoEditLost } from './simulationChecks';

const PHASE_STEP_COUNT = 50;
const ABSENCE_DAYS = 40;
const STEP_WEIGHTS = { edit: 10, sync: 8, toggleNetwork: 2, wait: 3, deliver: 1, changeClock: 1 };
const FAULT_WEIGHTS = {
  none: 12,
  lostRequest: 1,
  delayedRequest: 1,
  duplicateRequest: 2,
  lostResponse: 2,
  restart: 1,
  editInFlight: 2,
  otherPhoneInFlight: 2,
};

/**
 * Three phones edit one account through a faulty network. One of them is away for 40 days, during
 * which the server purges. Rejects unless all converge with no edit lost; resolves to event counts.
 */
export async function runSimulation({ seed, server, uid }) {
  const random = createSeededRandom(seed);
  const editLog = [];
  const publishedRecords = [];
  const delayedRequests = [];
  const phonesToRestart = new Set();
  const counts = { edits: 0, faults: 0, losingVersions: 0, purgedEdits: 0 };
  let hasFaults = true;
  let absentPhone = null;

  async function deliver(functionName, request) {
    const response = await server.handlers[functionName](request);
    publishedRecords.push(...response.records);
    counts.purgedEdits +=
      response.outcomes?.filter(({ status }) => status === 'purged').length ?? 0;
    return response;
  }

  /** Resolves to null if the phone gets no response. */
  async function sendRequest(phone, functionName, request) {
    const fault = hasFaults ? random.pickWeighted(FAULT_WEIGHTS) : 'none';
    if (fault !== 'none') counts.faults += 1;
    if (fault === 'delayedRequest' || fault === 'duplicateRequest') {
      delayedRequests.push(() => deliver(functionName, request));
    }
    if (fault === 'lostRequest' || fault === 'delayedRequest') return null;

    const response = await deliver(functionName, request);
    if (fault === 'editInFlight') await steps.edit(phone);
    if (fault === 'otherPhoneInFlight') await steps.sync(random.pick(phones));
    if (fault === 'restart') phonesToRestart.add(phone);
    return fault === 'lostResponse' || fault === 'restart' ? null : response;
  }

  const pickClockOffsetMs = () => random.pick([-DAY_MS, 0, DAY_MS]);
  const steps = {
    edit: async (phone) => editLog.push(...(await makeRandomEdit(phone, random))),
    async sync(phone) {
      if (phone.isSyncing || phone === absentPhone) return;
      await phone.sync();
      if (phonesToRestart.delete(phone)) await phone.restart();
    },
    toggleNetwork: (phone) => phone.setOnline(!phone.device.isOnline()),
    wait: () => (server.nowMs += random.pick([1, 1000, HOUR_MS])),
    deliver: () => delayedRequests.splice(random.getInteger(3), 1)[0]?.(),
    changeClock: (phone) => phone.device.overrides.setState({ clockOffsetMs: pickClockOffsetMs() }),
  };

  async function runSteps(stepCount) {
    for (let index = 0; index < stepCount; index++) {
      await steps[random.pickWeighted(STEP_WEIGHTS)](random.pick(phones));
    }
  }

  const phones = [];
  for (const [name, clockOffsetMs] of Object.entries({ a: 0, b: DAY_MS, c: -DAY_MS })) {
    phones.push(await createSimulatedPhone({ name, uid, server, clockOffsetMs, sendRequest }));
  }

  await runSteps(PHASE_STEP_COUNT);
  absentPhone = random.pick(phones);
  for (let day = 0; day < ABSENCE_DAYS; day += 5) {
    await runSteps(8);
    server.nowMs += 5 * DAY_MS;
    await server.purge();
    await random.pick(phones).restart();
  }
  absentPhone = null;
  await runSteps(PHASE_STEP_COUNT);

  hasFaults = false;
  for (const deliverRequest of delayedRequests) await deliverRequest();
  for (const phone of [...phones, ...phones]) {
    phone.setOnline(true);
    await phone.sync();
  }

  const { records: serverRecords } = await server.handlers.pullChanges({
    expectedUid: uid,
    cursor: INITIAL_CURSOR,
  });
  assertConverged({ phones, serverRecords, uid, nowMs: server.nowMs });
  assertNoEditLost({ editLog, serverRecords, publishedRecords });
  await Promise.all(phones.map((phone) => phone.close()));

  const losingVersions = publishedRecords.filter(({ type }) => type === 'losingVersion');
  const losingIds = new Set(losingVersions.map(({ id }) => id));
  return { ...counts, edits: editLog.length, losingVersions: losingIds.size };
}
