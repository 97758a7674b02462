import { createAction } from '@reduxjs/toolkit';

export const restoreSliceField = createAction<{
  slice: string;
  field: string;
  value: unknown;
}>('cache/restoreSliceField');

/** The state now matches storage, and later changes are written. */
export const finishCacheRestoration = createAction('cache/finishRestoration');
