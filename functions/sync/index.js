import { defineSchedule } from '../common/endpoints';
import { eraseExpiredBlobs } from './eraseExpiredBlobs';

export { deleteAccount } from './deleteAccount';
export { grantRecordSlot } from './grantRecordSlot';
export { recordCrash } from './recordCrash';

export const blobSchedule = defineSchedule('every 60 minutes', eraseExpiredBlobs);
