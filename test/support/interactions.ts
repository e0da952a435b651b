import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Longer than every transition and than the double-tap interval. */
const INTERACTION_DURATION_MS = 600;

export async function advanceTime(durationMs = INTERACTION_DURATION_MS) {
  // Promises resolve and render first, so that the timers that they start also run.
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Presses a bottom tab or a segment. On iOS these have the button role. */
export function pressTab(name) {
  return pressControl(/^(tab|button)$/, new RegExp(`^${name}(, \\d+ due)?$`));
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Opens the picker of the editor row named `label` and enters a date or time. */
export async function pickRowValue(label, value) {
  await pressButton(new RegExp(`^${label}: `));
  await enterText(`${label} picker`, value);
}

/** Opens the picker of the date chips named `label` and enters a date. */
export async function pickChipDate(label, date) {
  await pressButton(/^(Pick a date|\d+ \w+ \d{4})$/);
  await enterText(`${label} picker`, date);
}

export async function selectMenuItem(menuLabel, itemName) {
  await pressButton(new RegExp(`^${menuLabel}: `));
  await pressControl('menuitem', itemName);
}

/** Runs the accessibility action labelled `actionLabel`, the equivalent of a swipe or drag. */
export async function runAccessibilityAction(buttonName, actionLabel) {
  const button = screen.getByRole('button', { name: buttonName });
  const action = button.props.accessibilityActions.find(({ label }) => label === actionLabel);
  fireEvent(button, 'accessibilityAction', { nativeEvent: { actionName: action.name } });
  await advanceTime();
}

export async function enterForeground() {
  const listeners = AppState.addEventListener.mock.calls
    .filter(([type]) => type === 'change')
    .map(([, listener]) => listener);
  act(() => listeners.forEach((listener) => listener('active')));
  await advanceTime();
}

function getTextContent(node) {
  return typeof node === 'string' ? node : node.children.map(getTextContent).join('');
}

/** FlashList positions recycled cells absolutely, so their tree order is not their visible order. */
function getCellOffset(node) {
  if (!node) return -1;
  return node.props.layout?.y ?? getCellOffset(node.parent);
}

/** Returns the visible texts that match `pattern`, from top to bottom. */
export function getTexts(pattern) {
  return screen
    .queryAllByText(pattern)
    .sort((first, second) => getCellOffset(first) - getCellOffset(second))
    .map(getTextContent);
}
