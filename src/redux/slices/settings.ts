import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Locale } from '@/api/types';

export type Appearance = 'system' | 'light' | 'dark';

type SettingsState = {
  appearance: Appearance;
  /** Null follows the phone's language. */
  locale: Locale | null;
  activeBuildingId: string | null;
  hasSeenPushExplanation: boolean;
  /** The system can report one tap on a push again, also after a restart. */
  lastTappedEventId: string | null;
};

const initialState: SettingsState = {
  appearance: 'system',
  locale: null,
  activeBuildingId: null,
  hasSeenPushExplanation: false,
  lastTappedEventId: null,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    updateSettings: (state, action: PayloadAction<Partial<SettingsState>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const { updateSettings } = settingsSlice.actions;
