/** One Bluetooth notification at an MTU of 185, the least that iPhones negotiate, carries this. */
export const MAX_PACKET_BYTES = 180;
