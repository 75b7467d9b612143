import { CODE_LIFETIME_MINUTES } from '../../../account/services/signInInputs';
import { requireServiceSettings } from '../../common/settings';
import { postForm, SERVICE_TIMEOUT_MS } from '../serviceRequest';

const formatHeadline = (code) => `${code} is your Fellmark code`;
const ADVICE = `It works once, for ${CODE_LIFETIME_MINUTES} minutes. Never share it.`;

/** Returns `sendCode(address, code)` over SMTP, or refuses if mail is not configured. */
export function createMailSender() {
  const { url, from } = requireServiceSettings(
    { url: 'SMTP_URL', from: 'MAIL_FROM' },
    'E-mailed codes are not available. Use another way in.',
  );
  return async (address, code) => {
    const { createTransport } = await import('nodemailer');
    const transport = createTransport({
      url,
      connectionTimeout: SERVICE_TIMEOUT_MS,
      greetingTimeout: SERVICE_TIMEOUT_MS,
      socketTimeout: SERVICE_TIMEOUT_MS,
    });
    await transport.sendMail({
      from,
      to: { address },
      subject: formatHeadline(code),
      text: `${formatHeadline(code)}. ${ADVICE}\n\nIf you did not ask for it, ignore this e-mail.\n`,
    });
  };
}

/** The same for an SMS gateway that takes To, From and Body as a form, with Basic authentication. */
export function createSmsSender() {
  const { url, from, username, password } = requireServiceSettings(
    { url: 'SMS_URL', from: 'SMS_FROM', username: 'SMS_USERNAME', password: 'SMS_PASSWORD' },
    'Codes by text are not available. Use another way in.',
  );
  const credentials = Buffer.from(`${username}:${password}`).toString('base64');
  return (address, code) =>
    postForm(
      url,
      { To: address, From: from, Body: `${formatHeadline(code)}. ${ADVICE}` },
      { authorization: `Basic ${credentials}` },
    );
}
