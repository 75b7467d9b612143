import { getLegalPage } from '../../account/services/legalPages';
import { defineHttpEndpoint } from '../common/endpoints';
import { html, sendPage } from '../common/html';
import { getSetting } from '../common/settings';

/** The stores require the terms, the privacy policy and the way to delete an account on the web. */
export const legalPage = defineHttpEndpoint({}, (request, response) => {
  const page = getLegalPage(request.path.split('/').at(-1), getSetting('SUPPORT_EMAIL'));
  if (!page) {
    response.sendStatus(404);
    return;
  }
  const title = `Fellmark: ${page.title}`;
  const sections = page.sections.map(
    (section) =>
      html`<h2>${section.title}</h2>
        <p>${section.text}</p>`,
  );
  sendPage(response, {
    title,
    style: 'main { max-width: 40em; margin: auto; padding: 16px; }',
    body: html`<main>
      <h1>${title}</h1>
      ${sections}
    </main>`,
  });
});
