import { checkpointSchema } from '../../domain/sync/checkpoint';
import { defineDeviceValue } from '../deviceValue';

/** Set it to null in any commit that removes an account's records or changes their owner. */
export const syncCheckpoint = defineDeviceValue(
  'syncCheckpoint',
  checkpointSchema.nullable(),
  null,
);
