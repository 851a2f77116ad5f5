import * as z from 'zod';
import { TEXT_LIMITS } from './limits';
import { createTextSchema, recordIdSchema } from './text';

export const REPORT_REASONS = ['harmful', 'offensive', 'inaccurate', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** `POST /reports` → 204. The server copies the reported record for the operator to read. */
export const reportRequestSchema = z.object({
  recordKind: z.enum(['reading', 'dailyReading', 'chatMessage']),
  recordId: recordIdSchema,
  reason: z.enum(REPORT_REASONS, 'Choose a reason.'),
  comment: createTextSchema(TEXT_LIMITS.reportComment).optional(),
});
export type ReportRequest = z.infer<typeof reportRequestSchema>;
