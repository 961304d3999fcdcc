export type AdSlot = object;
