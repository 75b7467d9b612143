import { WEB_URL } from './support/backend';

test('the public privacy page says how to delete an account', async () => {
  const response = await fetch(`${WEB_URL}/legal/privacy`);
  expect(await response.text()).toContain('<h2>Deleting your account</h2>');
});

test('an unknown legal page is not found', async () => {
  expect((await fetch(`${WEB_URL}/legal/other`)).status).toBe(404);
});
