import { z } from 'zod';

import {
  type Change,
  changeSchema,
  MAX_CONTENT_LENGTH,
  type Rejection,
} from '../../../src/domain/sync/protocol';
import { findContentError } from '../../../src/domain/sync/versions';
import { MINUTE_MS } from '../../../src/domain/time/localTime';

const MAX_CLOCK_LEAD_MS = 5 * MINUTE_MS;

export function createRejection(reason: Rejection['reason'], message: string): Rejection {
  return { status: 'rejected', reason, message };
}

/** A clock that runs ahead would otherwise win every conflict. */
function clampInstant(instant: string, nowMs: number): string {
  return Date.parse(instant) > nowMs + MAX_CLOCK_LEAD_MS ? new Date(nowMs).toISOString() : instant;
}

/** Returns the change with its times clamped, or its rejection. Unknown content fields are kept. */
export function validateChange(input: unknown, nowMs: number): Change | Rejection {
  const { data: change, error } = changeSchema.safeParse(input);
  if (!change) return createRejection('invalid', z.prettifyError(error));

  const contentLength = JSON.stringify(change.content).length;
  if (contentLength > MAX_CONTENT_LENGTH) {
    return createRejection(
      'tooLarge',
      `content has ${contentLength} characters of JSON; the limit is ${MAX_CONTENT_LENGTH}`,
    );
  }
  const contentError = findContentError(change);
  if (contentError) return createRejection('invalid', contentError);

  return {
    ...change,
    createdAt: clampInstant(change.createdAt, nowMs),
    updatedAt: clampInstant(change.updatedAt, nowMs),
    deletedAt: change.deletedAt && clampInstant(change.deletedAt, nowMs),
  };
}
