export type AppLockService = object;
