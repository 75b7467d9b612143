export { liveSharePage } from './liveSharePage';
export { updateLiveShare } from './updateLiveShare';
