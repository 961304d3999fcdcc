import { z } from 'zod';

import { instantSchema } from './records/fields';

export const MAX_LOG_ENTRY_COUNT = 50;

/** `name` is a route name or an error code. The pattern admits identifiers, not sentences. */
export const logEntrySchema = z.object({
  loggedAt: instantSchema,
  kind: z.enum(['screen', 'error']),
  name: z.string().regex(/^[\w.:-]{1,80}$/),
});

export const logSchema = z.array(logEntrySchema).max(MAX_LOG_ENTRY_COUNT);

export const diagnosticsSchema = z.object({
  appVersion: z.string().max(40),
  operatingSystem: z.string().max(40),
  language: z.string().max(20),
  timeZone: z.string().max(64),
  eventCount: z.int().min(0),
  log: logSchema,
});

export type LogEntry = z.infer<typeof logEntrySchema>;
export type Diagnostics = z.infer<typeof diagnosticsSchema>;

/** Every field and log entry, one on each line. */
export function formatDiagnostics({ log, ...fields }: Diagnostics): string {
  return [
    ...Object.entries(fields).map(([name, value]) => `${name}: ${value}`),
    ...log.map(({ loggedAt, kind, name }) => `${loggedAt} ${kind} ${name}`),
  ].join('\n');
}
