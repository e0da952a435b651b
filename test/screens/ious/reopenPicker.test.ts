import { createSamIou, renderIous } from './renderIous';
import { pressButton, pressControl, runAccessibilityAction } from '../../support/interactions';
import { SETTLED } from '../../support/records';

it('reopens only the IOU that a recycled row shows', async () => {
  const openIou = createSamIou({ id: 'taxi' });
  const settledIou = createSamIou({ ...SETTLED, personId: 'removed' });
  const app = await renderIous({ ious: [openIou, settledIou] });
  await pressButton('Settled');
  await runAccessibilityAction('Removed person', 'Reopen');

  await pressControl('radio', 'Priya');

  expect(app.getStoredData().ious).toEqual([openIou, createSamIou({ personId: 'priya' })]);
});
