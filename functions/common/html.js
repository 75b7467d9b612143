import { createHash } from 'node:crypto';
import escapeHtml from 'escape-html';
import { colors } from '../../common/theme';

class Markup {
  constructor(text) {
    this.text = text;
  }

  toString() {
    return this.text;
  }
}

function renderValue(value) {
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  if (value === null || value === undefined || value === false) {
    return '';
  }
  return value instanceof Markup ? value.text : escapeHtml(value);
}

/** A template tag that escapes every value except its own results. Quote attribute values. */
export const html = (strings, ...values) =>
  new Markup(String.raw({ raw: strings }, ...values.map(renderValue)));

const BASE_STYLE = `
*, ::before, ::after { box-sizing: border-box; }
html { color-scheme: dark; background: ${colors.page}; color: ${colors.text}; }
body { margin: 0; font: 16px/1.45 system-ui, sans-serif; overflow-wrap: anywhere; }
a { color: ${colors.link}; }
`;

const getHashSource = (text) => `'sha256-${createHash('sha256').update(text).digest('base64')}'`;

function buildContentSecurityPolicy({ styleSheet, script }) {
  return [
    "default-src 'none'",
    `style-src ${getHashSource(styleSheet)}`,
    `script-src ${script ? getHashSource(script) : "'none'"}`,
    "connect-src 'self'",
    "img-src 'self' data:",
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

/**
 * Sends a public page that loads nothing from another origin and is neither cached nor indexed.
 * `style` and `script` are not escaped, so they must never contain a user's text.
 */
export function sendPage(response, { title, body, style = '', script = '', status = 200 }) {
  const styleSheet = BASE_STYLE + style;
  const page = html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${title}</title>
        ${new Markup(`<style>${styleSheet}</style>`)}
      </head>
      <body>
        ${body} ${script && new Markup(`<script>${script}</script>`)}
      </body>
    </html>`;
  response
    .status(status)
    .set({
      'Content-Type': 'text/html; charset=utf-8',
      'Content-Security-Policy': buildContentSecurityPolicy({ styleSheet, script }),
      'Cache-Control': 'no-store',
      'Referrer-Policy': 'no-referrer',
      'X-Content-Type-Options': 'nosniff',
      'X-Robots-Tag': 'noindex',
    })
    .send(page.text);
}
