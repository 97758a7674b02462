import { createAction } from '@reduxjs/toolkit';

export const enterForeground = createAction('lifecycle/enterForeground');
export const enterBackground = createAction('lifecycle/enterBackground');

/** The API has answered again after the app was offline. */
export const restoreConnection = createAction('lifecycle/restoreConnection');

/** Resets every slice and stored entry that belongs to an account. */
export const clearAccountData = createAction('lifecycle/clearAccountData');
