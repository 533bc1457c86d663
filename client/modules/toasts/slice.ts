import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface ToastState {
  text?: string;
  /** Counts up, so that the same text shown again starts its time afresh. */
  serial: number;
}

const slice = createSlice({
  name: 'toast',
  initialState: { serial: 0 } as ToastState,
  reducers: {
    showToast: ({ serial }, { payload }: PayloadAction<string>) => ({
      text: payload,
      serial: serial + 1,
    }),
    toastExpired: ({ serial }) => ({ serial }),
  },
});

export const { showToast, toastExpired } = slice.actions;
export const toastReducer = slice.reducer;
