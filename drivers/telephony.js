import { sendSMSAsync } from 'expo-sms';
import { Linking } from 'react-native';
import { UserFacingError } from '../common/errors';

/** Opens the phone's own dialler and message composer. The walker confirms the call or text there. */
export default {
  openDialler: (phoneNumber) =>
    Linking.openURL(`tel:${phoneNumber}`).catch((cause) => {
      throw new UserFacingError(`The call did not start. Dial ${phoneNumber} from any phone.`, {
        cause,
      });
    }),

  /** With a null `phoneNumber` the walker chooses the recipient. */
  composeText: (phoneNumber, message) =>
    sendSMSAsync(phoneNumber ? [phoneNumber] : [], message).catch((cause) => {
      throw new UserFacingError('Messages did not open. Copy the text and send it yourself.', {
        cause,
      });
    }),
};
