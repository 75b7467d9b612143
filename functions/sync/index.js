export { deleteAccount } from './deleteAccount';
export { grantRecordSlot } from './grantRecordSlot';
export { recordCrash } from './recordCrash';
