import { randomUUID } from 'node:crypto';

import { LUCKY_SETTINGS_ID } from '@fsf/contract/records';
import type { SyncRequest, SyncResponse } from '@fsf/contract/sync';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { CREATED_AT } from '../../../server/test/sample-data';
import { startSuiteServer } from '../../../server/test/suite-server';
import type { TestSeeker } from '../../../server/test/test-server';
import { openTestDatabase } from '../../test/test-device';
import { createDatabase } from './database';
import { createRecordStore } from './record-store';
import { applySyncResponse, countUnsentEdits, createSyncRequest, setOwner } from './sync-store';

const server = await startSuiteServer();

const TARGETS = [
  { kind: 'home', id: randomUUID() },
  { kind: 'home', id: randomUUID() },
  { kind: 'luckySettings', id: LUCKY_SETTINGS_ID },
] as const;

const deviceIndex = fc.nat(2);
const targetIndex = fc.nat(TARGETS.length - 1);
const stepArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.record({ action: fc.constant('save'), deviceIndex, targetIndex }) },
  { weight: 1, arbitrary: fc.record({ action: fc.constant('delete'), deviceIndex, targetIndex }) },
  {
    weight: 10,
    arbitrary: fc.record({
      // A response that `receive` does not collect before the next `send` is dropped.
      action: fc.constantFrom('send', 'send', 'receive', 'receive', 'dropRequest', 'repeatRequest'),
      deviceIndex,
      requestIndex: fc.nat(),
    }),
  },
);

/** The rules, stated independently: the last first-time arrival wins, and a UUID's deletion is final. */
function createExpectedState() {
  const dataById = new Map<string, unknown>();
  const arrivedEdits = new Set<string>();
  return {
    getData: () => TARGETS.map(({ id }) => dataById.get(id) ?? null),
    recordArrival({ deviceId, changes }: SyncRequest) {
      for (const { kind, id, data, edit } of changes) {
        const isRepeat = arrivedEdits.has(`${deviceId}:${edit}`);
        const isFinal = kind === 'home' && dataById.get(id) === null;
        arrivedEdits.add(`${deviceId}:${edit}`);
        if (!isRepeat && !isFinal) dataById.set(id, data);
      }
    },
  };
}

async function createDevice(seeker: TestSeeker, onArrival: (request: SyncRequest) => void) {
  const database = await createDatabase(openTestDatabase());
  await setOwner(database, seeker.userId);
  const records = createRecordStore(database, async () => undefined);
  const sentRequests: SyncRequest[] = [];
  let exchange: [SyncRequest, SyncResponse] | undefined;

  async function deliverRequest(request: SyncRequest) {
    onArrival(request);
    return (await seeker.post<SyncResponse>('/sync', request)).body;
  }

  const actions = {
    save({ targetIndex }, stepIndex: number) {
      const { kind, id } = TARGETS[targetIndex];
      const fields =
        kind === 'home'
          ? { name: `Home ${stepIndex}`, doorDirection: 'N' }
          : { poolMax: 10 + stepIndex, picks: 6 };
      return records.saveRecord(kind, id, { ...fields, createdAt: CREATED_AT });
    },
    delete: ({ targetIndex }) =>
      records.deleteRecord(TARGETS[targetIndex].kind, TARGETS[targetIndex].id),
    async send() {
      const request = await createSyncRequest(database);
      sentRequests.push(request);
      exchange = [request, await deliverRequest(request)];
    },
    async receive() {
      if (exchange) await applySyncResponse(database, ...exchange);
      exchange = undefined;
    },
    async dropRequest() {
      await createSyncRequest(database);
      exchange = undefined;
    },
    async repeatRequest({ requestIndex }) {
      if (sentRequests.length > 0)
        await deliverRequest(sentRequests[requestIndex % sentRequests.length]);
    },
  };

  return {
    actions,
    getData: () => Promise.all(TARGETS.map(({ kind, id }) => records.findRecord(kind, id))),
    countUnsentEdits: () => countUnsentEdits(database),
  };
}

test('three devices converge through dropped and repeated messages', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 20, maxLength: 60, size: 'max' }),
    async (steps) => {
      const seeker = await server.createSeeker();
      const expectedState = createExpectedState();
      const devices = await Promise.all(
        [0, 1, 2].map(() => createDevice(seeker, expectedState.recordArrival)),
      );

      for (const [stepIndex, step] of steps.entries()) {
        await devices[step.deviceIndex].actions[step.action](step, stepIndex);
      }
      for (const { actions } of [...devices, ...devices]) {
        await actions.send();
        await actions.receive();
      }

      for (const device of devices) {
        expect(await device.getData()).toEqual(expectedState.getData());
        expect(await device.countUnsentEdits()).toBe(0);
      }
    },
  );

  await fc.assert(property, { seed: 20270107, numRuns: 50 });
}, 180_000);
