import * as v from 'valibot';

// The rules for what a walker types, shared by the forms and the server.

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const CODE_RESEND_DELAY_MS = 30_000;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;

const EMAIL_MESSAGE = 'Enter an e-mail address, like name@example.com.';
const PHONE_MESSAGE = 'Enter a UK or Irish mobile number, like 07700 900123.';

/** E.164, from the ways in which UK and Irish mobile numbers are written. */
function normalizePhoneNumber(text) {
  return text
    .replace(/[\s().\u2010-\u2015\u202a-\u202e-]/g, '')
    .replace(/^(?:\+|00)?(44|353)0?/, '+$1')
    .replace(/^07/, '+447')
    .replace(/^08/, '+3538');
}

export const emailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.maxLength(254, EMAIL_MESSAGE),
  v.rfcEmail(EMAIL_MESSAGE),
  v.regex(/\.[a-z][a-z0-9-]+$/, EMAIL_MESSAGE),
);

export const phoneNumberSchema = v.pipe(
  v.string(),
  v.maxLength(40, PHONE_MESSAGE),
  v.transform(normalizePhoneNumber),
  v.regex(/^\+(447[1-9]\d{8}|3538\d{8})$/, PHONE_MESSAGE),
);

export const codeSchema = v.pipe(
  v.string(),
  v.transform((text) => text.replace(/[\s-]/g, '')),
  v.regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Enter the ${CODE_LENGTH} digits of your code.`),
);

export const passwordSchema = v.pipe(v.string(), v.nonEmpty('Enter your password.'));

export const newPasswordSchema = v.pipe(
  v.string(),
  v.minLength(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`),
  v.maxLength(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`),
);
