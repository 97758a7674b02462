import { shallowEqual } from 'react-redux';
import { z } from 'zod';

import type { KeyValueStorage } from '../../services/keyValueStorage/types';
import type { CacheDefinition, Entries, EntryFormat } from './types';

type StorageFormat = EntryFormat<unknown> & Pick<CacheDefinition, 'name'>;

const envelopeSchema = z.object({
  version: z.int().positive(),
  data: z.unknown(),
});

function getKeyPrefix({ scope = 'account', name }: StorageFormat): string {
  return `${scope}/${name}/`;
}

function encodeEntry(
  { migrations = [] }: StorageFormat,
  data: unknown,
): string {
  return JSON.stringify({ version: migrations.length + 1, data });
}

/** Throws if `text` is not a valid entry after migration. */
function decodeEntry(
  { schema, migrations = [] }: StorageFormat,
  text: string,
): unknown {
  const { version, data } = envelopeSchema.parse(JSON.parse(text));
  const pendingMigrations = migrations.slice(version - 1);
  return schema.parse(
    pendingMigrations.reduce(
      (entry, migrateEntry) => migrateEntry(entry),
      data,
    ),
  );
}

/** Returns the valid entries of `format`, and deletes the corrupt ones. */
export async function readEntries(
  storage: KeyValueStorage,
  format: StorageFormat,
  storedKeys: string[],
): Promise<Entries<unknown>> {
  const prefix = getKeyPrefix(format);
  const keys = storedKeys.filter(key => key.startsWith(prefix));
  const texts = keys.length > 0 ? await storage.getMany(keys) : {};
  const entries: Entries<unknown> = {};
  const corruptKeys: string[] = [];
  for (const key of keys) {
    try {
      entries[key.slice(prefix.length)] = decodeEntry(format, texts[key] ?? '');
    } catch {
      corruptKeys.push(key);
    }
  }
  await removeKeys(storage, corruptKeys);
  return entries;
}

/** Writes only the difference between `storedEntries` and `entries`. */
export async function writeEntries(
  storage: KeyValueStorage,
  format: StorageFormat,
  storedEntries: Entries<unknown>,
  entries: Entries<unknown>,
): Promise<void> {
  const prefix = getKeyPrefix(format);
  const changedIds = Object.keys(entries).filter(
    id => !shallowEqual(entries[id], storedEntries[id]),
  );
  const removedIds = Object.keys(storedEntries).filter(
    id => !Object.hasOwn(entries, id),
  );
  if (changedIds.length > 0) {
    await storage.setMany(
      Object.fromEntries(
        changedIds.map(id => [prefix + id, encodeEntry(format, entries[id])]),
      ),
    );
  }
  await removeKeys(
    storage,
    removedIds.map(id => prefix + id),
  );
}

export async function removeAccountEntries(
  storage: KeyValueStorage,
): Promise<void> {
  const keys = await storage.getAllKeys();
  await removeKeys(
    storage,
    keys.filter(key => key.startsWith('account/')),
  );
}

async function removeKeys(
  storage: KeyValueStorage,
  keys: string[],
): Promise<void> {
  if (keys.length > 0) {
    await storage.removeMany(keys);
  }
}
