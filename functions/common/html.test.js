import { createHash } from 'node:crypto';
import { html, sendPage } from './html';

const MARKUP = `<script>alert("x" + 'y')</script>`;
const ESCAPED = '&lt;script&gt;alert(&quot;x&quot; + &#39;y&#39;)&lt;/script&gt;';

function renderPage(page) {
  const response = {
    status: jest.fn().mockReturnThis(),
    set: jest.fn().mockReturnThis(),
    send: jest.fn(),
  };
  sendPage(response, page);
  return { headers: response.set.mock.calls[0][0], text: response.send.mock.calls[0][0] };
}

test('a value in a nested template is escaped exactly once', () => {
  const items = [MARKUP, 0, null].map((value) => html`<b>${value}</b>`);
  expect(String(html`${items}`)).toBe(`<b>${ESCAPED}</b><b>0</b><b></b>`);
});

test('a page’s title and plain-text body stay text', () => {
  expect(renderPage({ title: MARKUP, body: MARKUP }).text).not.toContain('<script>');
});

test.each(['script', 'style'])('the policy allows only the %s that the page holds', (tag) => {
  const { headers, text } = renderPage({ title: 'Page', script: 'refresh();', style: 'p {}' });
  const [, content] = new RegExp(`<${tag}>(.*)</${tag}>`, 's').exec(text);
  const hash = createHash('sha256').update(content).digest('base64');
  expect(headers['Content-Security-Policy']).toContain(`${tag}-src 'sha256-${hash}';`);
});
