import { createSlice } from '@reduxjs/toolkit';

export const downloadsSlice = createSlice({
  name: 'downloads',
  initialState: {},
  reducers: {},
});

export const selectIsDownloaded = (_state: unknown, _songId: string) => false;
export const selectDownloadedCount = (_state: unknown) => 0;
