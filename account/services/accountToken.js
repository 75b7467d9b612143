import { v5 as createNameBasedUuid } from 'uuid';

const ACCOUNT_TOKEN_NAMESPACE = '0b9c6f0e-5a57-4d0b-9a43-7f1e2c8d64b1';

/** The UUID that a store keeps with a purchase to say which account made it. */
export const getAccountToken = (uid) => createNameBasedUuid(uid, ACCOUNT_TOKEN_NAMESPACE);
