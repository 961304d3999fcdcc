export type WidgetService = object;
