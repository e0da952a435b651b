import { enterText, openPreview, pressButton, test } from '../support/preview';
import { captureScreen } from '../support/screenshots';

const STATES = [
  { name: 'initial', fixture: 'sample', query: '' },
  { name: 'results', fixture: 'sample', query: 'ladder' },
  { name: 'person', fixture: 'sample', query: 'sam' },
  { name: 'one-result', fixture: 'sample', query: 'cafe leon' },
  { name: 'no-match', fixture: 'sample', query: 'trampoline' },
  { name: 'results-longText', fixture: 'longText', query: 'ladder' },
  { name: 'results-large', fixture: 'large', query: 'ladder shed' },
];

for (const { name, fixture, query } of STATES) {
  test(`search state ${name}`, async ({ page }) => {
    await openPreview(page, { fixture });
    await pressButton(page, 'Search');
    await enterText(page, 'Search', query);
    await captureScreen(page, `search/${name}`);
  });
}
