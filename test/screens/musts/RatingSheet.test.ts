import { screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import { DONE_FIELDS, renderMustDetail } from './renderMusts';
import { pressButton, pressControl } from '../../support/interactions';

describe('marking a must done', () => {
  let app;

  beforeEach(async () => {
    app = await renderMustDetail();
    await pressButton('Mark done');
  });

  it('needs no rating', async () => {
    await pressButton('Mark done');

    expect(app.getStoredMust('Piranesi')).toMatchObject({ status: 'done', rating: null });
  });

  it('stores today as doneAt', async () => {
    await pressButton('Mark done');

    expect(app.getStoredMust('Piranesi').doneAt).toBe('2027-03-10');
  });

  it('plays one haptic', async () => {
    await pressButton('Mark done');

    expect(notificationAsync).toHaveBeenCalledTimes(1);
  });

  it('exposes only the chosen rating as checked', async () => {
    await pressControl('radio', '3 stars');

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('3 stars');
  });

  it('saves nothing when the sheet is closed', async () => {
    await pressControl('radio', '3 stars');

    await pressButton('Close');

    expect(app.getStoredMust('Piranesi')).toMatchObject({ status: 'todo', rating: null });
  });

  it('keeps the chosen rating when the save fails', async () => {
    await pressControl('radio', '1 star');
    app.storage.remainingWriteCount = 0;

    await pressButton('Mark done');

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '1 star' })).toBeChecked();
  });
});

describe('rating a must that is done', () => {
  let app;

  beforeEach(async () => {
    app = await renderMustDetail(DONE_FIELDS);
    await pressButton('Rating: 4 stars');
  });

  it('starts with the saved rating', () => {
    expect(screen.getByRole('radio', { name: '4 stars' })).toBeChecked();
  });

  it('changes only the rating', async () => {
    await pressControl('radio', '2 stars');

    await pressButton('Save rating');

    expect(app.getStoredMust('Piranesi')).toMatchObject({ ...DONE_FIELDS, rating: 2 });
  });

  it('clears only the rating', async () => {
    await pressButton('Clear rating');

    await pressButton('Save rating');

    expect(app.getStoredMust('Piranesi')).toMatchObject({ ...DONE_FIELDS, rating: null });
  });
});
