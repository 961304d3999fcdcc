export type LiveActivityService = object;
