export { gearPage } from './gearPage';
