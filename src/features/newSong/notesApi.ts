import { baseApi } from '../../api/baseApi';
import type { ImportedNotes } from '../../api/generated';

// Covers a file at the size limit on a slow mobile connection.
const UPLOAD_TIMEOUT_MS = 90_000;

/** The generated `importNotes` types its multipart body as JSON, so it cannot send a file. */
export const notesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    uploadNotes: build.mutation<ImportedNotes, FormData>({
      query: body => ({
        url: '/notes/import',
        method: 'POST',
        body,
        contentType: 'multipart/form-data',
        timeoutMs: UPLOAD_TIMEOUT_MS,
      }),
    }),
  }),
});
