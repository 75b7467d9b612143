import { fromBase64 } from '@exodus/bytes/base64.js';
import { captureRef } from 'react-native-view-shot';

export default {
  /** The bytes of a PNG of a mounted view, which on Android needs `collapsable={false}`. */
  async capturePng(view) {
    const base64 = await captureRef(view, { format: 'png', result: 'base64' });
    return fromBase64(base64);
  },
};
