import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { expireSession, removeAccount } from './session';

/** `snapshot` is a JSON array of dehydrated queries. */
const initialState = { snapshot: '[]' };

export const queryCacheSlice = createSlice({
  name: 'queryCache',
  initialState,
  reducers: {
    saveQuerySnapshot: (_state, action: PayloadAction<string>) => ({ snapshot: action.payload }),
  },
  extraReducers(builder) {
    builder.addMatcher(isAnyOf(expireSession, removeAccount), () => initialState);
  },
});

export const { saveQuerySnapshot } = queryCacheSlice.actions;
