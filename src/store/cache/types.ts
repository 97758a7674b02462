import type { UnknownAction } from '@reduxjs/toolkit';
import type { ZodType } from 'zod';

import type { AppDispatch, RootState } from '../types';

export type Entries<Entry> = Record<string, Entry>;

export interface EntryFormat<Entry> {
  schema: ZodType<Entry>;
  /** `migrations[0]` converts version 1 to 2, and so on. Only append to it. */
  migrations?: ((entry: unknown) => unknown)[];
  /** `account` entries, the default, are removed with the account's data. */
  scope?: 'account' | 'device';
}

/** State that is stored under the keys `<scope>/<name>/<entry id>`. */
export interface CacheDefinition<Entry = unknown> extends EntryFormat<Entry> {
  name: string;
  /** Returns the same object while nothing changed, and `undefined` while nothing is loaded. */
  selectEntries(state: RootState): Entries<Entry> | undefined;
  createRestoreAction(entries: Entries<Entry>): UnknownAction;
  /** Fetches the entries from the server and keeps them current. */
  subscribe?(dispatch: AppDispatch): { unsubscribe(): void };
}
