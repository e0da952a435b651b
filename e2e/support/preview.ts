import { test as baseTest, expect } from '@playwright/test';

/** 9 January 2027, 10:00 in the configured time zone. */
const START_TIME = new Date('2027-01-09T10:00:00+11:00');

/** A test that fails on any console error, uncaught exception or request to another origin. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text());
    });
    page.on('request', (request) => {
      const isSameOrigin = new URL(request.url()).origin === new URL(baseURL).origin;
      if (!isSameOrigin) errors.push(`Request to another origin: url=${request.url()}`);
    });
    await page.clock.setSystemTime(START_TIME);
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

/** Opens the preview with `options` as its query parameters. */
export async function openPreview(page, options = {}) {
  await page.goto(`?${new URLSearchParams(options)}`);
  await page.getByRole('heading').first().waitFor();
}

/** Finds a control by its whole name if `name` is a string, or by a regular expression. */
export function getControl(page, role, name) {
  return page.getByRole(role, { name, exact: true });
}

export function pressButton(page, name) {
  return getControl(page, 'button', name).click();
}

export function pressTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

/** Opens the preview with `options`, then the tab named `tabName`. */
export async function openTab(page, tabName, options) {
  await openPreview(page, options);
  await pressTab(page, tabName);
}

export function enterText(page, label, text) {
  return getControl(page, 'textbox', label).fill(text);
}
