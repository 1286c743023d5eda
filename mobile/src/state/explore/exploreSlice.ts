import { createSlice } from '@reduxjs/toolkit';

export const exploreSlice = createSlice({ name: 'explore', initialState: {}, reducers: {} });
