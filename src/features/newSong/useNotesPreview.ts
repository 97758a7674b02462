import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';

import { getErrorCode, getErrorMessage } from '../../api/errors';
import {
  type NotesPreview,
  type NotesPreviewRequest,
  usePreviewNotesMutation,
} from '../../api/generated';

const PREVIEW_DELAY_MS = 800;

interface NotesPreviewResult {
  preview: NotesPreview | undefined;
  /** Why the server cannot sing the notes. Other failures only omit the preview. */
  notesError: string | null;
}

/** Asks the server how many facts will fit, once the user pauses. */
export function useNotesPreview(
  request: NotesPreviewRequest,
  isEnabled: boolean,
): NotesPreviewResult {
  const { title, notes, genre, lengthOption } = request;
  const [previewNotes, { data, error, originalArgs }] =
    usePreviewNotesMutation();
  useEffect(() => {
    if (isEnabled) {
      const notesPreviewRequest = { title, notes, genre, lengthOption };
      const timer = setTimeout(
        () => previewNotes({ notesPreviewRequest }),
        PREVIEW_DELAY_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [genre, isEnabled, lengthOption, notes, previewNotes, title]);

  const isCurrent = shallowEqual(originalArgs?.notesPreviewRequest, request);
  const isNotesError = getErrorCode(error).startsWith('notes_');
  return {
    preview: isCurrent ? data : undefined,
    notesError: isCurrent && isNotesError ? getErrorMessage(error) : null,
  };
}
