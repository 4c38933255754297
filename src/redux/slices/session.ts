import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { isEqual } from 'es-toolkit';

import type { User } from '@/api/types';

type SessionState = {
  user: User | null;
  /** The address of the account whose session expired, until somebody signs in. */
  expiredEmail: string | null;
};

const initialState: SessionState = { user: null, expiredEmail: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    startSession: (_state, action: PayloadAction<User>) => ({
      ...initialState,
      user: action.payload,
    }),
    updateUser(state, action: PayloadAction<User>) {
      // A late response must not sign a user in again, and an equal one must not cause a render.
      if (state.user?.id === action.payload.id && !isEqual(original(state.user), action.payload)) {
        state.user = action.payload;
      }
    },
    expireSession: (state) => ({
      user: null,
      expiredEmail: state.user?.email ?? state.expiredEmail,
    }),
    /** Other slices delete the data of this user id. */
    removeAccount: (_state, _action: PayloadAction<string>) => initialState,
  },
});

export const { startSession, updateUser, expireSession, removeAccount } = sessionSlice.actions;
