/** The one characteristic of a party's service. Each notification on it is one packet. */
export const PACKET_CHARACTERISTIC_UUID = '6f1d3c52-8b7e-4a09-9c64-f3e11a7b5d20';
