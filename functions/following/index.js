export { routePage } from './routePage';
