import { randomUUID } from 'node:crypto';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { html } from '../../functions/common/html';
import { listen } from '../backend/listen';
import { createErrorResponse, createPageResponse, serveRoutes } from '../backend/serveRoutes';
import { INBOX_PORT, SMTP_PORT } from './account/ports';

// An SMTP server and an SMS gateway that deliver to one inbox, beside the Auth emulator's e-mails.

const SMS_CREDENTIALS = { username: 'fellmark', password: 'stand-in-password' };
const CONFIRMATION_SUBJECT = 'Confirm your e-mail address';
const MAX_LISTED_COUNT = 20;

const messagesById = new Map();

function storeMessage({ id = randomUUID(), ...message }) {
  messagesById.set(id, { id, ...message });
  return id;
}

function createSmtpServer() {
  return new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject, text }) => {
        envelope.rcptTo.forEach(({ address }) => storeMessage({ to: address, subject, text }));
        done();
      }, done);
    },
  });
}

function receiveSms({ headers, body }) {
  if (
    headers.authorization !==
    `Basic ${btoa(`${SMS_CREDENTIALS.username}:${SMS_CREDENTIALS.password}`)}`
  ) {
    return createErrorResponse(401, { message: 'Authentication failed.' });
  }
  const sid = storeMessage({ to: body.To, text: body.Body });
  return Response.json({ sid, status: 'queued' }, { status: 201 });
}

async function collectAuthEmails({ authUrl, projectId }) {
  const response = await fetch(`${authUrl}/emulator/v1/projects/${projectId}/oobCodes`);
  for (const { oobCode, oobLink, email } of (await response.json()).oobCodes) {
    storeMessage({
      id: oobCode,
      to: email,
      subject: CONFIRMATION_SUBJECT,
      oobLink,
      linkPath: `/links/${oobCode}`,
    });
  }
}

async function listMessages({ query }, context) {
  await collectAuthEmails(context);
  const messages = [...messagesById.values()].filter(({ to }) => !query.to || to === query.to);
  return Response.json(messages.slice(-MAX_LISTED_COUNT).reverse());
}

/** Stands in for Firebase's hosted page behind an e-mailed link, which the emulator lacks. */
async function followLink({ params }) {
  const { subject, oobLink } = messagesById.get(params.id);
  const { ok } = await fetch(oobLink);
  return createPageResponse(
    subject,
    html`<p>${ok ? 'Done. Go back to Fellmark.' : 'That link no longer works.'}</p>`,
  );
}

export default {
  port: INBOX_PORT,

  getSettings: ({ url, getPort }) => ({
    SMTP_URL: `smtp://${new URL(url).hostname}:${getPort(SMTP_PORT)}`,
    MAIL_FROM: 'codes@fellmark.example',
    SMS_URL: `${url}/sms`,
    SMS_FROM: 'Fellmark',
    SMS_USERNAME: SMS_CREDENTIALS.username,
    SMS_PASSWORD: SMS_CREDENTIALS.password,
  }),

  async start(context) {
    await listen(createSmtpServer(), { host: context.host, port: context.getPort(SMTP_PORT) });
    const routes = [
      ['POST', '/sms', receiveSms],
      ['GET', '/messages', (request) => listMessages(request, context)],
      ['GET', '/links/:id', followLink],
    ];
    return serveRoutes(routes, context);
  },
};
