import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';

import type { Genre, LengthOption, Level, Subject } from '../../api/generated';

export interface DraftFields {
  title: string;
  subject: Subject | null;
  level: Level;
  notes: string;
  genre: Genre;
  lengthOption: LengthOption;
}

export interface Draft extends DraftFields {
  /** The failed or blocked song that this draft replaces. */
  replacesSongId: string | null;
  /** Changes with each edit, so only an identical resubmission is deduplicated. */
  idempotencyKey: string;
}

type DraftChanges = Partial<Omit<Draft, 'idempotencyKey'>>;

const EMPTY_CONTENT = { title: '', notes: '', replacesSongId: null };

const initialState: { current: Draft } = {
  current: {
    ...EMPTY_CONTENT,
    subject: null,
    level: 'gcse',
    genre: 'pop',
    lengthOption: 'standard',
    idempotencyKey: '',
  },
};

export const draftSlice = createSlice({
  name: 'draft',
  initialState,
  reducers: {
    editDraft: {
      prepare: (changes: DraftChanges) => ({
        payload: { ...changes, idempotencyKey: nanoid() },
      }),
      reducer(state, action: PayloadAction<Partial<Draft>>) {
        Object.assign(state.current, action.payload);
      },
    },
  },
  selectors: { selectDraft: state => state.current },
});

export const { editDraft } = draftSlice.actions;
export const { selectDraft } = draftSlice.selectors;

/** Starts another song. Subject, level, genre and length carry over unless given. */
export function resetDraft(changes: DraftChanges = {}) {
  return editDraft({ ...EMPTY_CONTENT, ...changes });
}
