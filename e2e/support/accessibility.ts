import { expect } from '@playwright/test';

/** Runs in the page. Describes each visible control that has no name or too small a target. */
function findInaccessibleControls() {
  const roles = ['button', 'checkbox', 'radio', 'switch', 'tab'].map((role) => `[role=${role}]`);
  const controls = [...document.querySelectorAll(`#root :is(${roles}, input, textarea, select)`)];
  return controls
    .filter((control) => !control.closest('[aria-hidden=true]'))
    .map((control) => {
      // A chip is 36 pt high, and its hitSlop adds 4 pt on each side.
      const hitSlop = control.dataset.testid === 'chip' ? 8 : 0;
      const size = Math.min(control.offsetWidth, control.offsetHeight) + hitSlop;
      const label = control.ariaLabel ?? control.textContent;
      return { name: label.replace(/\p{Private_Use}/gu, ''), size };
    })
    .filter(({ name, size }) => name === '' || size < 44);
}

export async function expectAccessibleControls(page) {
  expect(await page.evaluate(findInaccessibleControls)).toEqual([]);
}
