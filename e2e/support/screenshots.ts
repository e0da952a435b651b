import { expect } from '@playwright/test';

const LARGE_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 24 } };
const SMALL_PHONE = { viewport: { width: 320, height: 640 }, insets: { top: 24, bottom: 0 } };
const LAYOUT_DURATION_MS = 350;
const STABILITY_INTERVAL_MS = 150;

async function emulatePhone(page, { viewport, insets }) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(viewport);
}

/** Runs in the page. Approximates a system text size of 165%, which a browser does not have. */
function enlargeText() {
  const rules = [];
  for (const element of document.querySelectorAll('#root :is([dir=auto], input, textarea)')) {
    const { fontSize, lineHeight, fontFamily } = getComputedStyle(element);
    const isFixedSize = element.closest('[aria-hidden=true]') || parseFloat(fontSize) <= 12;
    if (isFixedSize) continue;
    const scale = fontFamily.includes('Bricolage') ? 1.3 : 1.65;
    element.dataset.textIndex = rules.length;
    rules.push(
      `[data-text-index="${rules.length}"] { font-size: calc(${fontSize} * ${scale}) !important; line-height: calc(${lineHeight} * ${scale}) !important }`,
    );
  }
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(rules.join('\n'));
  document.adoptedStyleSheets = [styleSheet];
}

/** Runs in the page. */
function restoreText() {
  document.adoptedStyleSheets = [];
  for (const element of document.querySelectorAll('[data-text-index]'))
    delete element.dataset.textIndex;
}

/** Runs in the page. Resolves to whether no element moves or resizes within `intervalMs`. */
async function isLayoutStable(intervalMs) {
  const serializeLayout = () =>
    JSON.stringify(
      Array.from(document.querySelectorAll('#root div:not([role=progressbar] *)'), (element) =>
        element.getBoundingClientRect(),
      ),
    );
  const initialLayout = serializeLayout();
  await new Promise((resolve) => setTimeout(resolve, intervalMs));
  // Resize observers run once per frame.
  await new Promise(requestAnimationFrame);
  return serializeLayout() === initialLayout;
}

async function saveScreenshot(page, fileName) {
  await page.waitForTimeout(LAYOUT_DURATION_MS);
  await expect.poll(() => page.evaluate(isLayoutStable, STABILITY_INTERVAL_MS)).toBe(true);
  await page.screenshot({ path: `screenshots/${fileName}.png` });
}

async function captureColorSchemes(page, name, phone) {
  await emulatePhone(page, phone);
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await saveScreenshot(page, `${name}.${phone.viewport.width}-${colorScheme}`);
  }
}

/** Saves the current state in light and dark at 390 and 320 pt, and with large text. */
export async function captureScreen(page, name) {
  await captureColorSchemes(page, name, SMALL_PHONE);
  await captureColorSchemes(page, name, LARGE_PHONE);
  await page.evaluate(enlargeText);
  await saveScreenshot(page, `${name}.large-text`);
  await page.evaluate(restoreText);
}
