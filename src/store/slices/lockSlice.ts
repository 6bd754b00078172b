import { createSlice } from '@reduxjs/toolkit';

const lockSlice = createSlice({ name: 'lock', initialState: {}, reducers: {} });

export const lockReducer = lockSlice.reducer;
