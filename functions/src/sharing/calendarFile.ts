import { writeIcs } from '../../../src/domain/export/writeIcs';
import { getViewerSchedule } from '../../../src/domain/sharing/publicEvent';
import type { PublicEvent } from '../../../src/domain/sharing/shareLink';

export function renderCalendarFile(slug: string, event: PublicEvent, nowMs: number): string {
  const { title, emoji, targetAt } = event;
  // Each occurrence of a repeat has its own id, so that it does not replace the previous one.
  const id = `${slug}-${targetAt}`;
  return writeIcs([{ ...getViewerSchedule(targetAt, 'UTC'), id, title, emoji }], nowMs);
}
