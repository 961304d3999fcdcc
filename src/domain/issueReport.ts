import { z } from 'zod';

import { diagnosticsSchema } from './diagnostics';
import { countCharacters, createTextSchema } from './records/fields';

export const REPORT_CATEGORIES = ['bug', 'reminders', 'sync', 'billing', 'idea', 'other'] as const;
export const MIN_REPORT_LENGTH = 10;
export const MAX_REPORT_LENGTH = 2000;
const MAX_EMAIL_LENGTH = 254;

/** What the user enters. The form and the server both validate with these rules. */
export const reportFormSchema = z.object({
  category: z.enum(REPORT_CATEGORIES),
  text: createTextSchema(MAX_REPORT_LENGTH).refine(
    (text) => countCharacters(text.trim()) >= MIN_REPORT_LENGTH,
    `must be at least ${MIN_REPORT_LENGTH} characters`,
  ),
  /** Empty if the user expects no reply. */
  replyAddress: z
    .string()
    .trim()
    .pipe(z.email().max(MAX_EMAIL_LENGTH).or(z.literal(''))),
});

export const issueReportSchema = reportFormSchema.extend({
  /** Chosen by the device, so that the server stores a repeated request once. */
  id: z.uuid(),
  diagnostics: diagnosticsSchema.nullable(),
});

export type ReportForm = z.infer<typeof reportFormSchema>;
export type IssueReport = z.infer<typeof issueReportSchema>;
