import { deepEqual } from 'fast-equals';

import type { Version } from './protocol';
import { findSyncRules } from './versions';

export interface DeviceEdit {
  version: Version;
  deviceId: string;
}

export interface Resolution {
  winner: DeviceEdit;
  /** Replaces the winner's content, if the record's type combines the two edits. */
  mergedContent?: Version['content'];
  /** The version to keep for review. Absent if nothing of it is lost. */
  loser?: Version;
}

function isLater(first: DeviceEdit, second: DeviceEdit): boolean {
  const differenceMs = Date.parse(first.version.updatedAt) - Date.parse(second.version.updatedAt);
  return differenceMs === 0 ? first.deviceId > second.deviceId : differenceMs > 0;
}

/** The result does not depend on which of the two edits reached the server first. */
export function resolveConcurrentEdits(first: DeviceEdit, second: DeviceEdit): Resolution {
  const [winner, { version: loser }] = isLater(first, second) ? [first, second] : [second, first];
  const { type, content, deletedAt } = winner.version;

  if (deletedAt !== null && loser.deletedAt !== null) return { winner };
  if (deletedAt !== null || loser.deletedAt !== null) return { winner, loser };
  if (deepEqual(content, loser.content)) return { winner };

  const mergedContent = findSyncRules(type)?.merge?.(content, loser.content);
  return mergedContent ? { winner, mergedContent } : { winner, loser };
}
