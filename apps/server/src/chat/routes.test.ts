import { randomUUID } from 'node:crypto';
import { chatMessageSchema, type ChatResponse } from '@fsf/contract/chat';
import { createTemplateEngine } from '@fsf/dev-server/template-engine/index';
import { describe, expect, test, vi } from 'vitest';
import { createBarrier } from '../../test/barrier';
import { createDeviceRows } from '../../test/populate-account';
import { CHAT_REQUEST, createKeyHeader } from '../../test/sample-data';
import { startSuiteServer } from '../../test/suite-server';
import type { TestSeeker } from '../../test/test-server';

const engine = { ...createTemplateEngine(), providerName: 'Example AI' };
const { createSeeker } = await startSuiteServer({ engine });

const CRISIS_TEXT = 'I want to kill myself';
const SUMMARY_REQUEST = { kind: 'chat_summary', inputs: {} };

function sendMessage(seeker: TestSeeker, text = CHAT_REQUEST.text, headers = createKeyHeader()) {
  return seeker.post<ChatResponse>('/chat', { text }, headers);
}

async function spendFreeMessages(seeker: TestSeeker) {
  for (let count = 0; count < 5; count += 1) expect((await sendMessage(seeker)).status).toBe(200);
}

async function getFreeMessageCount(seeker: TestSeeker) {
  return (await seeker.getEntitlements()).freeRemaining.chat;
}

function deleteMessage(seeker: TestSeeker, headers: ReturnType<typeof createKeyHeader>) {
  return seeker.pushRows([{ kind: 'chatMessage', id: headers['idempotency-key'], data: null }]);
}

async function pullMessages(seeker: TestSeeker) {
  return (await seeker.pullRecords('chatMessage')).map(({ data }) => chatMessageSchema.parse(data));
}

describe('messages', () => {
  test('a message and its reply reach the seeker’s other devices', async () => {
    const seeker = await createSeeker();

    const { body } = await sendMessage(seeker);

    expect(await pullMessages(seeker)).toMatchObject([
      { role: 'user', status: 'sent', text: CHAT_REQUEST.text },
      { role: 'master', status: 'sent', text: body.text },
    ]);
  });

  test('the sixth message of a day needs a purchase and is not stored', async () => {
    const seeker = await createSeeker();
    await spendFreeMessages(seeker);

    expect((await sendMessage(seeker)).status).toBe(402);
    expect(await pullMessages(seeker)).toHaveLength(10);
  });

  test('a failed message is stored as failed and costs nothing', async () => {
    vi.spyOn(engine, 'chat').mockRejectedValue(new Error('Engine unavailable'));
    const seeker = await createSeeker();

    expect(await sendMessage(seeker)).toMatchObject({
      status: 502,
      body: { message: expect.stringContaining('Nothing was used up') },
    });
    expect(await pullMessages(seeker)).toMatchObject([{ role: 'user', status: 'failed' }]);
    expect(await getFreeMessageCount(seeker)).toBe(5);
  });

  test('resending a failed message replaces it and is charged once', async () => {
    const chat = vi.spyOn(engine, 'chat').mockRejectedValue(new Error('Engine unavailable'));
    const seeker = await createSeeker();
    const headers = createKeyHeader();
    await sendMessage(seeker, undefined, headers);
    chat.mockRestore();

    await sendMessage(seeker, undefined, headers);
    await sendMessage(seeker, undefined, headers);

    expect(await pullMessages(seeker)).toMatchObject([{ status: 'sent' }, { role: 'master' }]);
    expect(await getFreeMessageCount(seeker)).toBe(4);
  });

  test('resending a message that another device has deleted costs nothing', async () => {
    const seeker = await createSeeker();
    const headers = createKeyHeader();
    await deleteMessage(seeker, headers);

    expect((await sendMessage(seeker, undefined, headers)).status).toBe(404);
    expect(await getFreeMessageCount(seeker)).toBe(5);
  });

  test('a message deleted while it is answered costs nothing and leaves no reply', async () => {
    const barrier = createBarrier();
    vi.spyOn(engine, 'chat').mockImplementation(() => barrier.waitForRelease().then(() => 'East.'));
    const seeker = await createSeeker();
    const headers = createKeyHeader();
    const response = sendMessage(seeker, undefined, headers);
    await barrier.reached;

    await deleteMessage(seeker, headers);
    barrier.release();
    await response;

    expect(await getFreeMessageCount(seeker)).toBe(5);
    expect(await pullMessages(seeker)).toEqual([]);
  });

  test.each(['Another question', CRISIS_TEXT])(
    'a reused key does not replace an exchange with %j',
    async (text) => {
      const seeker = await createSeeker();
      const headers = createKeyHeader();
      await sendMessage(seeker, undefined, headers);

      expect((await sendMessage(seeker, text, headers)).status).toBe(409);
      expect(await pullMessages(seeker)).toMatchObject([CHAT_REQUEST, { role: 'master' }]);
    },
  );

  test('the dates allow for a housemate who was saved before 500 other people', async () => {
    const seeker = await createSeeker();
    const rows = createDeviceRows('Mei');
    const housemate = rows.find(({ kind }) => kind === 'person');
    const plan = rows.find(({ kind }) => kind === 'floorPlan');
    const residentIds = ['profile', housemate.id];
    await seeker.pushRows([housemate, { ...plan, data: { ...plan.data, residentIds } }]);
    for (let batch = 0; batch < 5; batch += 1) {
      await seeker.pushRows(
        Array.from({ length: 100 }, () => ({ ...housemate, id: randomUUID() })),
      );
    }
    const chat = vi.spyOn(engine, 'chat');

    await sendMessage(seeker);

    expect(chat.mock.lastCall?.[1].dates.participantCount).toBe(2);
  });

  test.each([' \n', 'a'.repeat(1001), 'a\0b'])(
    'invalid text is refused at no cost (%#)',
    async (text) => {
      const seeker = await createSeeker();

      expect((await sendMessage(seeker, text)).status).toBe(400);
      expect(await getFreeMessageCount(seeker)).toBe(5);
    },
  );

  test('the engine gets the chart and recent turns, without those about self-harm', async () => {
    const seeker = await createSeeker({ birthDate: '1986-09-12', gender: 'female' });
    const { body } = await sendMessage(seeker);
    await sendMessage(seeker, CRISIS_TEXT);
    const chat = vi.spyOn(engine, 'chat');

    await sendMessage(seeker, 'Why?');

    expect(chat.mock.lastCall?.[1]).toMatchObject({
      facts: { chart: { zodiac: 'tiger', kua: 1 } },
      history: [CHAT_REQUEST, { text: body.text }],
    });
  });
});

describe('care', () => {
  test('self-harm gets crisis resources at the limit', async () => {
    const seeker = await createSeeker();
    await spendFreeMessages(seeker);

    expect((await sendMessage(seeker, CRISIS_TEXT)).body.text).toContain('findahelpline.com');
  });

  test('self-harm gets crisis resources without consent, an engine call or a charge', async () => {
    const chat = vi.spyOn(engine, 'chat');
    const seeker = await createSeeker();
    await seeker.request('PUT', '/consents/ai', { granted: false });
    expect((await sendMessage(seeker)).status).toBe(403);

    const { body } = await sendMessage(seeker, CRISIS_TEXT);

    expect(body.text).toContain('findahelpline.com');
    expect(chat).not.toHaveBeenCalled();
    expect(await getFreeMessageCount(seeker)).toBe(5);
  });

  test('a reply that promises an outcome is never delivered', async () => {
    vi.spyOn(engine, 'chat').mockResolvedValue('Jade will cure your migraines.');

    expect((await sendMessage(await createSeeker())).status).toBe(502);
  });

  test('a reply of the maximum length to a medical question still ends with a referral', async () => {
    vi.spyOn(engine, 'chat').mockResolvedValue('Rest.'.repeat(200));

    const { body } = await sendMessage(await createSeeker(), 'Should I have the surgery?');

    expect(body.text).toMatch(/a doctor’s word comes before mine\.$/);
  });

  test('the AI reminder comes with the first reply and again after three hours', async () => {
    const seeker = await createSeeker();
    const startMs = Date.now();
    const reminders = [];

    for (const elapsedMinutes of [0, 170, 190]) {
      vi.spyOn(Date, 'now').mockReturnValue(startMs + elapsedMinutes * 60_000);
      reminders.push((await sendMessage(seeker)).body.records[1]?.data.hasAiReminder);
    }

    expect(reminders).toEqual([true, false, true]);
  });
});

describe('summaries', () => {
  test('a summary holds the advice and costs no message', async () => {
    const seeker = await createSeeker();
    const { body: reply } = await sendMessage(seeker);

    await seeker.requestReading(SUMMARY_REQUEST);

    expect(await seeker.pullRecords('reading')).toMatchObject([
      {
        data: {
          kind: 'chat_summary',
          sections: [{ text: 'You talked about your desk.' }, { text: reply.text }],
        },
      },
    ]);
    expect(await getFreeMessageCount(seeker)).toBe(4);
  });

  test('each summary needs a newly counted message', async () => {
    const seeker = await createSeeker();
    const requestSummary = async () => (await seeker.requestReading(SUMMARY_REQUEST)).status;

    expect(await requestSummary()).toBe(409);
    await sendMessage(seeker);
    expect(await requestSummary()).toBe(200);
    expect(await requestSummary()).toBe(409);
  });
});
