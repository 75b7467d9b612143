export const INBOX_PORT = 8702;
export const SMTP_PORT = 8703;
export const IDENTITY_PORT = 8704;
export const STORES_PORT = 8705;
