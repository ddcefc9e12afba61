import {createSlice} from '@reduxjs/toolkit';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: {isOnline: true},
  reducers: {
    networkConnected: () => ({isOnline: true}),
    networkDisconnected: () => ({isOnline: false}),
  },
  selectors: {selectIsOnline: state => state.isOnline},
});

export const {networkConnected, networkDisconnected} =
  connectivitySlice.actions;
export const {selectIsOnline} = connectivitySlice.selectors;
