import { createSelector } from '@reduxjs/toolkit';

import { generatedApi } from '../../api/generated';
import type { AppThunk, RootState } from '../types';
import { restoreSliceField } from './actions';
import type { CacheDefinition, Entries, EntryFormat } from './types';

interface SliceField<Slice, Field> {
  slice: Slice;
  field: Field;
}

/** Stores `state[slice][field]` under one key. */
export function defineCachedField<
  Slice extends keyof RootState,
  Field extends keyof RootState[Slice] & string,
>({
  slice,
  field,
  ...format
}: SliceField<Slice, Field> &
  EntryFormat<RootState[Slice][Field]>): CacheDefinition {
  return {
    ...format,
    name: `${slice}.${field}`,
    selectEntries: createSelector(
      (state: RootState): unknown => state[slice][field],
      value => ({ value }),
    ),
    createRestoreAction: ({ value }) =>
      restoreSliceField({ slice, field, value }),
  };
}

/** Stores the record `state[slice][field]` under one key per value. */
export function defineCachedRecord<
  Slice extends keyof RootState,
  Field extends keyof RootState[Slice] & string,
>({
  slice,
  field,
  ...format
}: SliceField<Slice, Field> &
  EntryFormat<
    RootState[Slice][Field][keyof RootState[Slice][Field]]
  >): CacheDefinition {
  return {
    ...format,
    name: `${slice}.${field}`,
    selectEntries: state => state[slice][field] as Entries<unknown>,
    createRestoreAction: value => restoreSliceField({ slice, field, value }),
  };
}

interface QueryReference<Argument, Data> {
  endpoint: {
    name: string;
    select(argument: Argument): (state: RootState) => { data?: Data };
    initiate(
      argument: Argument,
      options: { forceRefetch: boolean },
    ): AppThunk<{ unsubscribe(): void }>;
  };
  argument: Argument;
}

interface EntryConverters<Data> {
  splitData(data: Data): Entries<unknown>;
  joinEntries(entries: Entries<unknown>): unknown;
}

type QueryEntries = Parameters<typeof generatedApi.util.upsertQueryEntries>[0];

function defineQueryCache<Argument, Data>(
  {
    endpoint,
    argument,
    ...format
  }: QueryReference<Argument, Data> & EntryFormat<unknown>,
  { splitData, joinEntries }: EntryConverters<Data>,
): CacheDefinition {
  const selectQuery = endpoint.select(argument);
  return {
    ...format,
    name: endpoint.name,
    selectEntries: createSelector(
      (state: RootState) => selectQuery(state).data,
      data => (data === undefined ? undefined : splitData(data)),
    ),
    createRestoreAction: entries =>
      generatedApi.util.upsertQueryEntries([
        {
          endpointName: endpoint.name,
          arg: argument,
          value: joinEntries(entries),
        },
      ] as QueryEntries),
    subscribe: dispatch =>
      dispatch(endpoint.initiate(argument, { forceRefetch: true })),
  };
}

/** Stores a query's result under one key, and subscribes to it while signed in. */
export function defineCachedQuery<Argument, Data>(
  options: QueryReference<Argument, Data> & EntryFormat<NoInfer<Data>>,
): CacheDefinition {
  return defineQueryCache(options, {
    splitData: value => ({ value }),
    joinEntries: ({ value }) => value,
  });
}

interface ListLayout<Item> {
  getId(item: Item): string;
  /** Restores the server's order. */
  compareItems(first: Item, second: Item): number;
}

/** Like `defineCachedQuery`, with one key per item. `schema` validates an item. */
export function defineCachedList<Argument, Item>({
  getId,
  compareItems,
  ...options
}: QueryReference<Argument, Item[]> &
  EntryFormat<NoInfer<Item>> &
  ListLayout<NoInfer<Item>>): CacheDefinition {
  return defineQueryCache<Argument, Item[]>(options, {
    splitData: items =>
      Object.fromEntries(items.map(item => [getId(item), item])),
    joinEntries: entries =>
      Object.values(entries as Entries<Item>).sort(compareItems),
  });
}
