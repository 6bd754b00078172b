import { createSlice } from '@reduxjs/toolkit';

const remindersSlice = createSlice({
  name: 'reminders',
  initialState: {},
  reducers: {},
});

export const remindersReducer = remindersSlice.reducer;
