import type { EventContent } from '../../domain/records/event';

export function MoreThemesRow(_props: {
  previewEvent: EventContent;
  onSelect(themeId: string): void;
}) {
  return null;
}
