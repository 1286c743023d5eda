import { createSlice } from '@reduxjs/toolkit';

export const guidanceSlice = createSlice({ name: 'guidance', initialState: {}, reducers: {} });
