export const RADIO_PORT = 8712;
