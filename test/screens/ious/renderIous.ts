import { pressButton, pressTab } from '../../support/interactions';
import { createMoneyIou, createPeople } from '../../support/records';
import { renderApp } from '../../support/renderApp';

/** Creates an IOU of 20 AUD that Sam has owed since 1 March 2027. */
export function createSamIou(overrides = {}) {
  return createMoneyIou({ personId: 'sam', ...overrides });
}

/** Renders the app on 10 March 2027 with the people Sam and Priya, and opens the IOUs tab. */
export async function renderIous(data = {}, options = {}) {
  const people = createPeople('Sam', 'Priya');
  const app = await renderApp({ ...options, data: { people, ...data } });
  await pressTab('IOUs');
  return app;
}

/** Opens the detail screen of the money IOU `iou`, which is owed to the owner. */
export async function renderIouDetail(iou = createSamIou(), repayments = []) {
  const app = await renderIous({ ious: [iou], repayments });
  if (iou.status === 'settled') await pressButton('Settled');
  await pressButton(/^(Sam|Removed person)$/);
  return app;
}
