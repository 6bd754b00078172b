import { createSlice } from '@reduxjs/toolkit';

const syncSlice = createSlice({ name: 'sync', initialState: {}, reducers: {} });

export const syncReducer = syncSlice.reducer;
