import { MenuView } from '@react-native-menu/menu';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { DeviceMenu } from '@/device/DeviceMenu';

jest.mock('@react-native-menu/menu', () => ({ MenuView: 'MenuView' }));

function renderMenu() {
  const options = [
    { label: 'Due date', isSelected: true, onSelect: jest.fn() },
    { label: 'Title', isSelected: false, onSelect: jest.fn() },
  ];
  render(<DeviceMenu title="Sort by" accessibilityLabel="Sort by: Due date" options={options} />);
  return { options, menuView: screen.UNSAFE_getByType(MenuView) };
}

it('marks the selected option', () => {
  const { menuView } = renderMenu();

  expect(menuView.props.actions).toMatchObject([
    { title: 'Due date', state: 'on' },
    { title: 'Title', state: 'off' },
  ]);
});

it('calls onSelect of the pressed option', () => {
  const { options, menuView } = renderMenu();

  fireEvent(menuView, 'pressAction', { nativeEvent: { event: menuView.props.actions[1].id } });

  expect(options[1].onSelect).toHaveBeenCalledTimes(1);
});

it('is exposed as one labelled button', () => {
  renderMenu();

  expect(screen.getByRole('button', { name: 'Sort by: Due date' })).toBeOnTheScreen();
});
