import { getErrorMessage } from '../../api/errors';
import type {
  ImportLimits,
  SongRequest,
  SongSummary,
} from '../../api/generated';
import { songsApi, storeSong } from '../../api/songsApi';
import type { PickedDocument } from '../../services/documentPicker/types';
import { showToast } from '../../store/toastSlice';
import type { AppThunk } from '../../store/types';
import {
  buildTitleFromFileName,
  joinNotes,
  MAX_EDITABLE_NOTES_LENGTH,
} from './draftRules';
import { editDraft, resetDraft, selectDraft } from './draftSlice';
import { notesApi } from './notesApi';

const BYTES_PER_MEGABYTE = 2 ** 20;

/** A message for the user when the draft was left unchanged, otherwise `null`. */
export type EditError = string | null;

export function setNotes(notes: string): AppThunk<EditError> {
  return dispatch => {
    if (notes.length > MAX_EDITABLE_NOTES_LENGTH) {
      return 'That’s far too much text for one song. Add just the part you need.';
    }
    dispatch(editDraft({ notes }));
    return null;
  };
}

function appendNotes(text: string): AppThunk<EditError> {
  return (dispatch, getState) => {
    const existingNotes = selectDraft(getState()).notes;
    const error = dispatch(setNotes(joinNotes(existingNotes, text)));
    if (!error && existingNotes.trim()) {
      dispatch(showToast('Added below your notes.'));
    }
    return error;
  };
}

export function pasteNotes(): AppThunk<Promise<EditError>> {
  return async (dispatch, _getState, { clipboard }) => {
    const text = await clipboard.readText().catch(() => '');
    return text.trim()
      ? dispatch(appendNotes(text))
      : 'There’s nothing to paste. Copy your notes first.';
  };
}

/** Refuses what the server would refuse, before a slow upload. */
function validateDocument(
  { name, sizeBytes }: PickedDocument,
  { extensions, maxFileSizeBytes }: ImportLimits,
): EditError {
  if (!extensions.some(extension => name.toLowerCase().endsWith(extension))) {
    return getErrorMessage({ code: 'import_unsupported_format' });
  }
  if (sizeBytes !== null && sizeBytes > maxFileSizeBytes) {
    return `That file is over ${maxFileSizeBytes / BYTES_PER_MEGABYTE} MB. Copy and paste the part you need.`;
  }
  return null;
}

function uploadDocument(
  document: PickedDocument,
): AppThunk<Promise<EditError>> {
  return async (dispatch, getState) => {
    const form = new FormData();
    document.appendToForm(form, 'file');
    const { text } = await dispatch(
      notesApi.endpoints.uploadNotes.initiate(form, { track: false }),
    ).unwrap();
    const error = dispatch(appendNotes(text));
    if (!error && !selectDraft(getState()).title.trim()) {
      dispatch(editDraft({ title: buildTitleFromFileName(document.name) }));
    }
    return error;
  };
}

export function importNotes(
  limits: ImportLimits,
): AppThunk<Promise<EditError>> {
  return async (dispatch, _getState, { documentPicker }) => {
    try {
      const document = await documentPicker.pickDocument();
      return (
        document &&
        (validateDocument(document, limits) ??
          (await dispatch(uploadDocument(document))))
      );
    } catch (error) {
      return getErrorMessage(error);
    }
  };
}

/** Rejects with an ApiError, and then keeps the draft. */
export function submitDraft(
  songRequest: SongRequest,
): AppThunk<Promise<SongSummary>> {
  return async (dispatch, getState) => {
    const song = await dispatch(
      songsApi.endpoints.createSong.initiate({ songRequest }, { track: false }),
    ).unwrap();
    dispatch(storeSong(song, songRequest.replacesSongId));
    // A different key means that the user edited the draft during the request.
    if (selectDraft(getState()).idempotencyKey === songRequest.idempotencyKey) {
      dispatch(resetDraft());
    }
    return song;
  };
}
