import {
  type Database,
  type DatabaseContents,
  NewerDatabaseError,
  openDatabase,
} from '../services/database/database';
import type { Services } from '../services/Services';

const KEYCHAIN_ENTRY = 'databaseKey';
/** Takes precedence. Written when the user starts again while the first entry is unreadable. */
const REPLACEMENT_KEYCHAIN_ENTRY = 'replacementDatabaseKey';

export type StorageFailure = 'keyUnavailable' | 'newerVersion' | 'unreadable';

export interface Storage {
  database: Database;
  contents: DatabaseContents;
  hexKey: string;
}

class KeyUnavailableError extends Error {}

async function readKey({ keychain }: Services): Promise<string | null> {
  return (await keychain.get(REPLACEMENT_KEYCHAIN_ENTRY)) ?? keychain.get(KEYCHAIN_ENTRY);
}

/** Creates a key only if there is neither a key nor a database, so that none is overwritten. */
async function getOrCreateKey(services: Services): Promise<string> {
  const { keychain, databaseFile, cryptography } = services;
  const storedKey = await readKey(services).catch((cause) => {
    throw new KeyUnavailableError(`Cannot read keychain entry ${KEYCHAIN_ENTRY}`, { cause });
  });
  if (storedKey !== null) return storedKey;
  if (await databaseFile.exists()) {
    throw new KeyUnavailableError(
      `The database exists but keychain entry ${KEYCHAIN_ENTRY} does not`,
    );
  }

  const hexKey = await cryptography.createKey();
  await keychain.set(KEYCHAIN_ENTRY, hexKey);
  return hexKey;
}

export async function openStorage(services: Services): Promise<Storage> {
  const hexKey = await getOrCreateKey(services);
  const database = await openDatabase(services.databaseFile, hexKey);
  try {
    return { database, contents: await database.readAll(), hexKey };
  } catch (error) {
    await database.close();
    throw error;
  }
}

/** Renames the database and the photos. Nothing is deleted, and a readable key stays in use. */
export async function archiveStorage(services: Services): Promise<void> {
  const suffix = `archived-${services.device.getNowMs()}`;
  await services.photoDirectory.archive(suffix);
  await services.databaseFile.archive(suffix);
  try {
    await readKey(services);
  } catch {
    await services.keychain.set(
      REPLACEMENT_KEYCHAIN_ENTRY,
      await services.cryptography.createKey(),
    );
  }
}

export function getStorageFailure(error: unknown): StorageFailure {
  if (error instanceof KeyUnavailableError) return 'keyUnavailable';
  return error instanceof NewerDatabaseError ? 'newerVersion' : 'unreadable';
}
