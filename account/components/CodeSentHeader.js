import AppText from '../../common/components/AppText';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '../services/signInInputs';

export default function CodeSentHeader({ channel, address }) {
  return (
    <>
      <AppText variant="title">Check your {channel === 'email' ? 'e-mail' : 'messages'}</AppText>
      <AppText color="muted">
        We sent a {CODE_LENGTH}-digit code to <AppText>{address}</AppText>. It works once, for{' '}
        {CODE_LIFETIME_MINUTES} minutes.
      </AppText>
    </>
  );
}
