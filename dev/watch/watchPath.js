export const WATCH_PATH = '/watch';
