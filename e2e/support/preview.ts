import { test as baseTest, expect } from '@playwright/test';

/** 9 January 2027, 10:00 in the configured time zone. */
const START_TIME = new Date('2027-01-09T10:00:00+11:00');

/** A test that fails on any console error, uncaught exception or request to another origin. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.stack));
    page.on('console', (message) => {
      if (message.type() === 'error') problems.push(message.text());
    });
    page.on('request', (request) => {
      const isSameOrigin = new URL(request.url()).origin === new URL(baseURL).origin;
      if (!isSameOrigin) problems.push(`Request to another origin: url=${request.url()}`);
    });
    await page.clock.setSystemTime(START_TIME);
    await runTest(page);
    expect(problems).toEqual([]);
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

export function enterText(page, label, text) {
  return getControl(page, 'textbox', label).fill(text);
}
