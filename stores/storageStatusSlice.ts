import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type StorageFault = 'unreadable' | 'newer-version' | 'write-failed';

interface StorageStatus {
  unreadableKeys: string[];
  hasNewerVersion: boolean;
  hasFailedWrites: boolean;
}

const initialState: StorageStatus = {
  unreadableKeys: [],
  hasNewerVersion: false,
  hasFailedWrites: false,
};

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState,
  reducers: {
    markKeyUnreadable(state, { payload }: PayloadAction<{ key: string; isNewerVersion: boolean }>) {
      state.unreadableKeys.push(payload.key);
      state.hasNewerVersion ||= payload.isNewerVersion;
    },
    setHasFailedWrites(state, { payload }: PayloadAction<boolean>) {
      state.hasFailedWrites = payload;
    },
  },
  selectors: {
    selectUnreadableKeys: (state) => state.unreadableKeys,
    selectStorageFault(state): StorageFault | null {
      if (state.hasNewerVersion) return 'newer-version';
      if (state.unreadableKeys.length > 0) return 'unreadable';
      return state.hasFailedWrites ? 'write-failed' : null;
    },
  },
});

export const { markKeyUnreadable, setHasFailedWrites } = storageStatusSlice.actions;
export const { selectUnreadableKeys, selectStorageFault } = storageStatusSlice.selectors;
