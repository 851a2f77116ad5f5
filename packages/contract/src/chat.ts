import {
  BRANCHES,
  DIRECTIONS,
  ELEMENTS,
  KUAS,
  SECTORS,
  STARS,
  type CalendarDay,
  type DateActivity,
  type DayFacts,
  type Rating,
  type Weekday,
} from '@fsf/metaphysics';
import { PLAN_ROOM_TYPES } from '@fsf/metaphysics/home';
import * as z from 'zod';
import { TEXT_LIMITS } from './limits';
import type { SeekerFacts } from './seeker-facts';
import { createTextSchema, daySchema, timestampSchema } from './text';

/** A calculated fact that a reply mentions, with the values that it had at that time. */
const citationSchema = z.discriminatedUnion('fact', [
  z.object({ fact: z.literal('direction'), kua: z.literal(KUAS), direction: z.enum(DIRECTIONS) }),
  z.object({
    fact: z.literal('star'),
    chineseYear: z.int(),
    star: z.literal(STARS),
    sector: z.enum(SECTORS),
  }),
  z.object({ fact: z.literal('room'), roomType: z.enum(PLAN_ROOM_TYPES), sector: z.enum(SECTORS) }),
  z.object({ fact: z.literal('day'), date: daySchema, zodiac: z.enum(BRANCHES) }),
  z.object({ fact: z.literal('aura'), date: daySchema, yearElement: z.enum(ELEMENTS) }),
  z.object({ fact: z.literal('weakestElement'), element: z.enum(ELEMENTS) }),
]);
export type Citation = z.infer<typeof citationSchema>;

/** `POST /chat`. The `Idempotency-Key` header becomes the id of the seeker's message. */
export const chatRequestSchema = z.object({
  text: createTextSchema(TEXT_LIMITS.chatMessage, 'Type a question first.'),
});

export const chatMessageSchema = chatRequestSchema.extend({
  role: z.enum(['user', 'master']),
  status: z.enum(['sent', 'failed']),
  citations: z.array(citationSchema).optional(),
  /** Marks a message about self-harm and its fixed reply. Neither ever reaches an engine. */
  isCrisis: z.boolean().optional(),
  /** The reply is shown with a reminder that the master is an AI. */
  hasAiReminder: z.boolean().optional(),
  createdAt: timestampSchema,
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

export const chatResponseSchema = z.object({
  text: z.string(),
  /** The stored message and its reply, as the next sync will also deliver them. */
  records: z.array(z.object({ id: z.string(), data: chatMessageSchema })),
});
export type ChatResponse = z.infer<typeof chatResponseSchema>;

export type ChatTurn = Pick<ChatMessage, 'role' | 'text'>;

export interface RatedDate {
  date: CalendarDay;
  rating: Rating;
  /** The sentences of the date's "Why?" sheet, objections first. */
  reasons: string[];
}

/** Find a date's results for the period that a question names, or for the coming months. */
export interface DateFacts {
  from: CalendarDay;
  to: CalendarDay;
  weekdays?: Weekday[];
  /** The seeker, and the other residents of their floor plan. */
  participantCount: number;
  searches: { activity: DateActivity; best?: RatedDate; nextBest: CalendarDay[] }[];
  /** Present when the question names one day. */
  namedDay?: { facts: DayFacts; verdicts: (RatedDate & { activity: DateActivity })[] };
}

export interface ChatContext {
  facts: SeekerFacts;
  dates: DateFacts;
  /** The most recent turns before this message, oldest first. */
  history: ChatTurn[];
}
