import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { removeAccount } from './session';

type DraftId = { userId: string; key: string };

/** Each draft is the JSON of a form's values. */
type DraftsState = { byUserId: Record<string, Record<string, string>> };

const initialState: DraftsState = { byUserId: {} };

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    saveDraft(state, { payload }: PayloadAction<DraftId & { json: string }>) {
      state.byUserId[payload.userId] = {
        ...state.byUserId[payload.userId],
        [payload.key]: payload.json,
      };
    },
    deleteDraft(state, { payload }: PayloadAction<DraftId>) {
      delete state.byUserId[payload.userId]?.[payload.key];
    },
  },
  extraReducers(builder) {
    builder.addCase(removeAccount, (state, { payload: userId }) => {
      delete state.byUserId[userId];
    });
  },
});

export const { saveDraft, deleteDraft } = draftsSlice.actions;

export function selectDraft(
  { drafts }: { drafts: DraftsState },
  { userId, key }: DraftId,
): string | undefined {
  return drafts.byUserId[userId]?.[key];
}
