import { readFile } from 'node:fs/promises';
import { test as base, expect } from '@playwright/test';
import axe from 'axe-core';

const EXTERNAL_URL_PATTERN = /^https?:\/\/(?!(localhost|127\.0\.0\.1)[:/])/;

async function waitUntilReady(page) {
  await page.waitForFunction(() => globalThis.fellmark?.runtime.store.getState().startup.isReady);
}

/** Calls a function that a file in dev/features returns from `createTestApi`. */
export function callTestApi(page, functionName, ...functionArguments) {
  return page.evaluate(
    ([name, values]) => globalThis.fellmark[name](...values),
    [functionName, functionArguments],
  );
}

/** Opens the app at a deep link's path. */
export async function openApp(page, { path = '/', skipsOnboarding = true } = {}) {
  await page.goto(path);
  await waitUntilReady(page);
  if (skipsOnboarding) {
    await callTestApi(page, 'skipOnboarding');
  }
}

export async function reloadApp(page) {
  await page.reload();
  await waitUntilReady(page);
}

/** Screens lower in a stack stay in the DOM, so text is matched among visible elements only. */
export const getVisibleText = (page, text, options) =>
  page.getByText(text, options).filter({ visible: true });

export const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();
export const openTab = (page, name) => page.getByRole('tab', { name }).click();
export const goBack = (page) =>
  page
    .getByLabel(/(^Go|,) back$/)
    .filter({ visible: true })
    .click();

/** A list row's accessible name starts with its title and continues with its details. */
export const getRow = (page, title) => page.getByRole('button', { name: new RegExp(`^${title}`) });

export async function chooseFiles(page, buttonName, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(files);
}

/** Presses the button and resolves to a Buffer of the file that it downloads. */
export async function downloadFile(page, buttonName) {
  const download = page.waitForEvent('download');
  await pressButton(page, buttonName);
  return readFile(await (await download).path());
}

export async function expectAccessible(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => globalThis.axe.run());
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`);
  expect(seriousViolations).toEqual([]);
}

async function prepareContext(context, pageErrors) {
  await context.route(EXTERNAL_URL_PATTERN, (route) => route.abort());
  // Against `npm run dev`, a live reload would restart the app in the middle of a test.
  await context.routeWebSocket(/\/(hot|message)$/, () => {});
  context.on('weberror', (webError) => pageErrors.push(webError.error().stack));
}

export const test = base.extend({
  pageErrors: [
    // Playwright requires the destructuring pattern even when no fixture is used.
    async ({}, provide) => {
      const pageErrors = [];
      await provide(pageErrors);
      expect(pageErrors).toEqual([]);
    },
    { auto: true },
  ],

  async context({ context, pageErrors }, provide) {
    await prepareContext(context, pageErrors);
    await provide(context);
  },

  /** Resolves to a blank page with storage of its own, as on a second phone. */
  async createDevicePage({ browser, pageErrors }, provide) {
    const contexts = [];
    await provide(async (contextOptions) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      await prepareContext(context, pageErrors);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
