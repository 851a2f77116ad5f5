import {
  readingRequestSchema,
  readingResponseSchema,
  type ReadingRequest,
} from '@fsf/contract/readings';
import { deriveChart } from '@fsf/metaphysics';
import type { App, Dependencies } from '../dependencies';
import { generationHeadersSchema, getIdempotencyKey, getLocalDate } from '../http/request-headers';
import { getProfile } from '../records/record-store';
import { planChatSummary } from './kinds/chat-summary';
import { prepareDailyReading } from './kinds/daily';
import { planPalmReading } from './kinds/palm';
import { planRoomReading } from './kinds/room';
import { planSpreadReading } from './kinds/spread';
import { runReadingPlan } from './reading-pipeline';
import type { ReadingContext, ReadingPlan } from './reading-plan';

function planReading(
  dependencies: Dependencies,
  context: ReadingContext,
  request: Exclude<ReadingRequest, { kind: 'daily' }>,
): ReadingPlan {
  switch (request.kind) {
    case 'spread':
      return planSpreadReading(dependencies, context, request);
    case 'palm':
      return planPalmReading(dependencies, context, request);
    case 'room':
      return planRoomReading(dependencies, context, request);
    case 'chat_summary':
      return planChatSummary(dependencies, context);
  }
}

export function registerReadingRoutes(app: App, dependencies: Dependencies): void {
  const getDailyReading = prepareDailyReading(dependencies);

  app.post(
    '/reading',
    {
      schema: {
        summary: 'Generate a reading',
        headers: generationHeadersSchema,
        body: readingRequestSchema,
        response: { 200: readingResponseSchema },
      },
    },
    async (request) => {
      const { userId, body } = request;
      const date = getLocalDate(request);
      if (body.kind === 'daily') return getDailyReading(userId, date);

      const profile = await getProfile(dependencies.db, userId);
      const readingId = getIdempotencyKey(request);
      const context = { userId, readingId, date, profile, chart: deriveChart(profile) };
      const plan = planReading(dependencies, context, body);
      return runReadingPlan(dependencies, context, body, plan);
    },
  );
}
