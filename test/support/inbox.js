import { randomInt, randomUUID } from 'node:crypto';
import { INBOX_PORT } from '../../dev/servers/account/ports';
import { getServerUrl } from './backend';

/** The e-mails or texts sent to `address`, newest first. */
export async function readInbox(address) {
  const response = await fetch(
    `${getServerUrl(INBOX_PORT)}/messages?${new URLSearchParams({ to: address })}`,
  );
  return response.json();
}

export async function readNewestCode(address) {
  const { text } = (await readInbox(address)).find((message) => message.text);
  return /\d{6}/.exec(text)[0];
}

export const createEmailAddress = () => `walker.${randomUUID().slice(0, 13)}@example.com`;

export const createPhoneNumber = () => `+447700${randomInt(100_000, 1_000_000)}`;
