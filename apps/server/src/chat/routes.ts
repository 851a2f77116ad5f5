import { chatRequestSchema, chatResponseSchema } from '@fsf/contract/chat';
import { PROFILE_ID } from '@fsf/contract/records';
import { mentionsSelfHarm, writeCrisisReply } from '@fsf/lore/care/self-harm';
import { runLeasedJob } from '../allowances/leased-job';
import { runAccountTransaction } from '../db/account-transaction';
import type { App, Dependencies } from '../dependencies';
import { ApiError } from '../http/api-error';
import { generationHeadersSchema, getIdempotencyKey, getLocalDate } from '../http/request-headers';
import { assertAiConsent } from '../privacy/consents';
import { loadSeekerRecords } from '../readings/seeker-records';
import { findRecord, getProfile } from '../records/record-store';
import { appendReferrals, isAiReminderDue } from './care';
import { buildChatContext } from './chat-context';
import { findCitations } from './citations';
import {
  getExchange,
  listRecentMessages,
  saveExchange,
  saveFailedQuestion,
  toTurn,
  type Question,
} from './thread';

type ChatDependencies = Pick<Dependencies, 'db' | 'engine'>;

const HISTORY_TURN_COUNT = 12;

/** Uses no engine, so it needs no allowance, consent, profile or valid local date. */
function answerCrisis({ db }: ChatDependencies, question: Question): Promise<void> {
  return runAccountTransaction(db, question.userId, async (tx) => {
    const stored = await findRecord(tx, question.userId, 'chatMessage', question.id);
    if (stored && stored.text !== question.text) throw new ApiError('idempotency_conflict');
    const profile = await findRecord(tx, question.userId, 'profile', PROFILE_ID);
    await saveExchange(tx, question, { text: writeCrisisReply(profile?.country), isCrisis: true });
  });
}

async function generateReply(
  { db, engine }: ChatDependencies,
  { userId, text }: Question,
  date: string,
) {
  const profile = await getProfile(db, userId);
  const [records, recentMessages] = await Promise.all([
    loadSeekerRecords(db, { userId, profile, date }),
    listRecentMessages(db, userId),
  ]);
  const history = recentMessages.slice(-HISTORY_TURN_COUNT).map(toTurn);
  const context = buildChatContext(records, date, text, history);
  const reply = await engine.chat(text, context);
  return {
    text: appendReferrals(text, reply),
    citations: findCitations(reply, context),
    hasAiReminder: isAiReminderDue(recentMessages, Date.now()),
  };
}

async function answerQuestion(dependencies: ChatDependencies, question: Question, date: string) {
  const { db, engine } = dependencies;
  const { status } = await runLeasedJob(db, {
    userId: question.userId,
    date,
    claim: { kind: 'chat' },
    key: question.id,
    recordKind: 'chatMessage',
    request: question.text,
    onReserve: (tx) => assertAiConsent(tx, question.userId, engine.providerName),
    async generate() {
      const reply = await generateReply(dependencies, question, date);
      return { status: 'done', save: (tx) => saveExchange(tx, question, reply) };
    },
    onFailure: (tx) => saveFailedQuestion(tx, question),
  });
  if (status === 'pending') throw new ApiError('request_pending');
  if (status !== 'done') throw new ApiError('generation_failed');
}

export function registerChatRoutes(app: App, dependencies: ChatDependencies): void {
  app.post(
    '/chat',
    {
      schema: {
        summary: 'Send a message to the master',
        headers: generationHeadersSchema,
        body: chatRequestSchema,
        response: { 200: chatResponseSchema },
      },
    },
    async (request) => {
      const question = {
        userId: request.userId,
        id: getIdempotencyKey(request),
        text: request.body.text,
        createdAt: new Date().toISOString(),
      };
      if (mentionsSelfHarm(question.text)) await answerCrisis(dependencies, question);
      else await answerQuestion(dependencies, question, getLocalDate(request));
      return getExchange(dependencies.db, question);
    },
  );
}
