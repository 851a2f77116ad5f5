import type { RecordData } from '@fsf/contract/records';
import { reportRequestSchema, type ReportRequest } from '@fsf/contract/reports';
import * as z from 'zod';
import { reports } from '../db/schema';
import type { App, Dependencies } from '../dependencies';
import { ApiError } from '../http/api-error';
import { findRecord } from '../records/record-store';

/** Takes the prose only, without the birth date or the measurements stored beside it. */
function getReportedText(data: RecordData<ReportRequest['recordKind']>): string {
  if ('sections' in data)
    return data.sections.map(({ title, text }) => `${title}\n${text}`).join('\n\n');
  if ('forecast' in data) return [data.headline, data.forecast, data.tip].join('\n\n');
  return data.text;
}

export function registerReportRoutes(app: App, { db }: Pick<Dependencies, 'db'>): void {
  app.post(
    '/reports',
    {
      schema: {
        summary: 'Report a reading or a reply',
        body: reportRequestSchema,
        response: { 204: z.undefined() },
      },
    },
    async ({ userId, body }, reply) => {
      const data = await findRecord(db, userId, body.recordKind, body.recordId);
      if (!data) throw new ApiError('not_found');

      const report = { ...body, content: getReportedText(data), createdAt: new Date() };
      await db
        .insert(reports)
        .values({ userId, ...report })
        .onConflictDoUpdate({
          target: [reports.userId, reports.recordKind, reports.recordId],
          set: report,
        });
      return reply.code(204).send();
    },
  );
}
