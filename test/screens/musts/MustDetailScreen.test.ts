import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';

import { DONE_FIELDS, renderMustDetail } from './renderMusts';
import { pressButton } from '../../support/interactions';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const WEB_ADDRESS = 'https://example.com/piranesi';

describe('the detail screen', () => {
  it('shows the note', async () => {
    await renderMustDetail({ note: 'Go in knowing nothing.' });

    expect(screen.getByText('Go in knowing nothing.')).toBeOnTheScreen();
  });

  it.each(['00:01', '23:59'])('shows the local date of a must added at %s', async (time) => {
    await renderMustDetail({ addedAt: new Date(`2027-01-20T${time}`).toISOString() });

    expect(screen.getByText(/Added on 20 Jan/i)).toBeOnTheScreen();
  });

  it('opens the recommender', async () => {
    await renderMustDetail({ recommenderId: 'noor' });

    await pressButton('Recommended by: Noor');

    expect(screen.getByRole('heading', { name: 'Noor' })).toBeOnTheScreen();
  });

  it('shows a removed recommender without a button', async () => {
    await renderMustDetail({ recommenderId: 'removed' });

    expect(screen.getByText('Removed person')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Recommended by/ })).toBeNull();
  });

  it('clears rating and doneAt when the must is moved back to To do', async () => {
    const app = await renderMustDetail(DONE_FIELDS);

    await pressButton('Move back to To do');

    expect(app.getStoredMust('Piranesi')).toMatchObject({
      status: 'todo',
      rating: null,
      doneAt: null,
    });
  });

  it('returns to the list after the must is deleted', async () => {
    await renderMustDetail();
    await pressButton('Delete Piranesi');

    await pressButton('Delete');

    expect(screen.getByText('No musts yet')).toBeOnTheScreen();
  });
});

describe('link text that is not a web address', () => {
  beforeEach(() => renderMustDetail({ link: '14 Station Street' }));

  it('can be copied', async () => {
    await pressButton('Copy link');

    expect(setStringAsync).toHaveBeenCalledWith('14 Station Street');
  });

  it('confirms the copy', async () => {
    await pressButton('Copy link');

    expect(screen.getByRole('alert')).toHaveTextContent('Link copied');
  });

  it('shows an error when the copy fails', async () => {
    setStringAsync.mockRejectedValueOnce(new Error('Clipboard unavailable'));

    await pressButton('Copy link');

    expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t copy the link, try again');
  });

  it('does not offer Open', () => {
    expect(screen.queryByRole('button', { name: 'Open link' })).toBeNull();
  });
});

describe('a web address', () => {
  beforeEach(() => renderMustDetail({ link: WEB_ADDRESS }));

  it('is passed to the system to open', async () => {
    await pressButton('Open link');

    expect(Linking.openURL).toHaveBeenCalledWith(WEB_ADDRESS);
  });

  it('shows an error when no app can open it', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('No handler'));

    await pressButton('Open link');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t open the link/);
  });
});
