import { randomUUID } from 'node:crypto';
import { createPlan, createTemplateLayout } from '@fsf/metaphysics/home/editing';
import type { ApiClient } from './api-client';
import {
  CHAT_REQUEST,
  CREATED_AT,
  createKeyHeader,
  createProfileRow,
  DAILY_REQUEST,
  getDateAtUtcOffset,
  SPREAD_REQUEST,
} from './sample-data';
import { SAMPLE_PHOTOS } from './sample-photos';

/** One row of each kind that a device writes, with `text` in every field that a seeker types. */
export function createDeviceRows(text: string) {
  const [homeId, personId] = [randomUUID(), randomUUID()];
  const date = getDateAtUtcOffset(0);
  const reading = { status: 'done', sections: [{ key: 'advice', title: 'Advice', text }] };
  const birthplace = { name: text, zone: 'Europe/London', longitude: -0.13 };
  const plan = createPlan(createTemplateLayout('studio'), {
    degrees: 180,
    side: 'bottom',
    basis: 'door',
    isEstimate: false,
  });
  const createRow = (kind: string, id: string, data: object) => ({
    kind,
    id,
    data: { ...data, createdAt: CREATED_AT },
  });
  return [
    createProfileRow({ displayName: text, birthTime: '08:30', birthplace }),
    createRow('luckySettings', 'luckySettings', { poolMax: 59, picks: 6 }),
    createRow('home', homeId, { name: text, notes: text, doorDirection: 'S' }),
    createRow('floorPlan', `plan:${homeId}`, { ...plan, homeId }),
    createRow('homeTask', `task:${homeId}:bed`, { homeId, key: 'bed', status: 'done' }),
    createRow('person', personId, { name: text, birthDate: '1984-06-15', birthplace }),
    createRow('ownedCrystal', randomUUID(), { crystalId: 'citrine', note: text }),
    createRow('savedDate', randomUUID(), {
      date,
      activity: 'wedding',
      title: text,
      personIds: [personId],
    }),
    createRow('reading', `card:${date}`, {
      ...reading,
      kind: 'daily_card',
      date,
      cardNumbers: [11],
    }),
    createRow('reading', `compat:${personId}`, {
      ...reading,
      kind: 'compat',
      personId,
      personName: text,
      score: 10,
    }),
  ];
}

/** Gives an account a record of every kind, a purchase, photos and a report, through the API. */
export async function populateAccount(
  seeker: ApiClient & { buyProduct(productId: string): Promise<void> },
  text: string,
) {
  const { rejected } = await seeker.pushRows(createDeviceRows(text));
  if (rejected.length > 0) throw new Error(`Rows were rejected: ${JSON.stringify(rejected)}`);
  await seeker.buyProduct('subscription');
  await seeker.post('/chat', CHAT_REQUEST);

  const requests: object[] = [DAILY_REQUEST, { kind: 'chat_summary' }, SPREAD_REQUEST];
  const ids = { imageId: '', readingId: '' };
  for (const { jpeg, ...request } of SAMPLE_PHOTOS) {
    ids.imageId = (await seeker.uploadImage(jpeg)).body.id;
    requests.push({ ...request, imageRef: ids.imageId });
  }
  for (const request of requests) {
    ids.readingId = randomUUID();
    const { body } = await seeker.requestReading(request, createKeyHeader(ids.readingId));
    if (body.status !== 'done')
      throw new Error(`${JSON.stringify(request)} returned ${JSON.stringify(body)}`);
  }
  await seeker.post('/reports', {
    recordKind: 'reading',
    recordId: ids.readingId,
    reason: 'other',
    comment: text,
  });
  return ids;
}
