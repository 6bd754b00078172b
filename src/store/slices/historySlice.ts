import { createSlice } from '@reduxjs/toolkit';

const historySlice = createSlice({
  name: 'history',
  initialState: {},
  reducers: {},
});

export const historyReducer = historySlice.reducer;
