import { screen } from '@testing-library/react-native';

import { DONE_FIELDS, getListedTitles, renderMustDetail, renderMustsTab } from './renderMusts';
import { enterText, pressButton, pressControl, pressTab } from '../../support/interactions';

async function startNewMust() {
  await pressButton('Add must');
  await enterText('Title', 'Dune');
}

describe('a new must', () => {
  let app;

  beforeEach(async () => {
    app = await renderMustsTab();
  });

  it('saves every field', async () => {
    await startNewMust();
    await pressControl('radio', 'Book');
    await pressButton(/^Recommended by/);
    await pressControl('radio', 'Theo');
    await enterText('Note', 'Skip the sequels');
    await enterText('Link', 'At the library');

    await pressButton('Save');

    expect(app.getStoredMust('Dune')).toMatchObject({
      type: 'book',
      recommenderId: 'theo',
      note: 'Skip the sequels',
      link: 'At the library',
    });
  });

  it('takes its type from the active chip', async () => {
    await pressButton('Restaurant');

    await pressButton('Add must');

    expect(screen.getByRole('radio', { name: 'Restaurant' })).toBeChecked();
  });

  it('is listed although the active chip had another type', async () => {
    await pressButton('Restaurant');
    await startNewMust();
    await pressControl('radio', 'Book');

    await pressButton('Save');

    expect(getListedTitles()).toContain('Dune');
  });

  it('is listed although Done was selected', async () => {
    await pressTab('Done');
    await startNewMust();

    await pressButton('Save');

    expect(getListedTitles()).toContain('Dune');
  });

  it('requires a title', async () => {
    await pressButton('Add must');

    await pressButton('Save');

    expect(screen.getByText('Enter a title')).toBeOnTheScreen();
  });

  it('rejects link text of more than 2,000 characters', async () => {
    await startNewMust();
    await enterText('Link', 'x'.repeat(2001));

    await pressButton('Save');

    expect(screen.getByText('Use 2,000 characters or fewer')).toBeOnTheScreen();
  });

  it('keeps the draft when the save fails', async () => {
    await startNewMust();
    app.storage.remainingWriteCount = 0;

    await pressButton('Save');

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dune');
  });
});

describe('an existing must', () => {
  it('keeps its status, rating and date when edited', async () => {
    const app = await renderMustDetail(DONE_FIELDS);
    await pressButton('Edit Piranesi');
    await enterText('Title', 'Dune');

    await pressButton('Save');

    expect(app.getStoredMust('Dune')).toMatchObject(DONE_FIELDS);
  });

  it('can have its recommender cleared', async () => {
    const app = await renderMustDetail({ recommenderId: 'noor' });
    await pressButton('Edit Piranesi');
    await pressButton(/^Recommended by/);
    await pressControl('radio', 'No one');

    await pressButton('Save');

    expect(app.getStoredMust('Piranesi').recommenderId).toBeNull();
  });

  it('keeps a removed recommender when another field is edited', async () => {
    const app = await renderMustDetail({ recommenderId: 'removed' });
    await pressButton('Edit Piranesi');
    await enterText('Title', 'Dune');

    await pressButton('Save');

    expect(app.getStoredMust('Dune').recommenderId).toBe('removed');
  });
});
