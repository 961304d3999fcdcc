import type { WidgetService } from './WidgetService';

export function createPhoneWidgets(): WidgetService {
  return {};
}
