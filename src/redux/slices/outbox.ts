import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Failure } from '@/api/errors';
import type {
  ChangeReportStatusRequest,
  CreateReportCommentRequest,
  CreateReportRequest,
  SendMessageEvent,
} from '@/api/types';
import type { LocalFile } from '@/services/localFiles';

import { removeAccount } from './session';

/** The outbox adds these fields when it sends an entry. */
type Payload<Request> = Omit<Request, 'clientId' | 'photoKeys'>;

export type OutboxPayloads = {
  createReport: Payload<CreateReportRequest>;
  createReportComment: Payload<CreateReportCommentRequest> & { reportId: string };
  changeReportStatus: Payload<ChangeReportStatusRequest> & { reportId: string };
  markRead: { resource: 'articles' | 'documents' | 'notices'; id: string };
  sendMessage: Payload<SendMessageEvent>;
};

export type OutboxKind = keyof OutboxPayloads;

export type NewOutboxEntry<Kind extends OutboxKind = OutboxKind> = {
  [Each in Kind]: {
    kind: Each;
    clientId: string;
    /** Entries with the same key, such as a report's or a conversation's id, are sent in order. */
    orderingKey: string;
    payload: OutboxPayloads[Each];
    photos: LocalFile[];
  };
}[Kind];

type Progress = {
  /** The keys of the leading photos that are uploaded. */
  photoKeys: string[];
  /** A "failed" entry is retried automatically. A "refused" one waits for the user. */
  status: 'pending' | 'failed' | 'refused';
  failure: Failure | null;
};

export type OutboxEntry<Kind extends OutboxKind = OutboxKind> = NewOutboxEntry<Kind> &
  Progress & { userId: string; createdAt: string };

const initialState: { entries: OutboxEntry[] } = { entries: [] };

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    /** Replaces an entry with the same clientId, so an edited or doubly submitted one exists once. */
    addOutboxEntry(state, { payload }: PayloadAction<OutboxEntry>) {
      state.entries = [
        ...state.entries.filter((entry) => entry.clientId !== payload.clientId),
        payload,
      ];
    },
    updateOutboxEntry(state, { payload }: PayloadAction<{ clientId: string } & Partial<Progress>>) {
      state.entries = state.entries.map((entry) =>
        entry.clientId === payload.clientId ? { ...entry, ...payload } : entry,
      );
    },
    removeOutboxEntry(state, { payload: clientId }: PayloadAction<string>) {
      state.entries = state.entries.filter((entry) => entry.clientId !== clientId);
    },
  },
  extraReducers(builder) {
    builder.addCase(removeAccount, (state, { payload: userId }) => {
      state.entries = state.entries.filter((entry) => entry.userId !== userId);
    });
  },
});

export const { addOutboxEntry, updateOutboxEntry, removeOutboxEntry } = outboxSlice.actions;
