// Queries and steps that apply to every screen.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { actOnDevice } from './renderApp';

const TOUCH_DELAY_MS = 500;

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

const listAncestors = ({ parent }) => (parent ? [parent, ...listAncestors(parent)] : []);

/** True while a tab or the Editor ignores touches on `element` because its layout just changed. */
function isTouchDelayed(element) {
  const ancestorProps = listAncestors(element).map(({ props }) => props);
  return (
    ancestorProps.some(({ testID }) => testID === 'screen-layout') &&
    ancestorProps.some(({ style }) => style?.pointerEvents === 'none')
  );
}

/** A deliberate tap, which comes after the screen's touch delay. The phone's clock stands still. */
export async function pressElement(element) {
  if (isTouchDelayed(element)) {
    const now = Date.now();
    await advanceTimers(TOUCH_DELAY_MS);
    jest.setSystemTime(now);
  }
  await actOnDevice(() => fireEvent.press(element));
}

export function pressButton(name, role = 'button') {
  return pressElement(screen.getByRole(role, { name }));
}

/** A tap that was already under way, such as the second one of a double tap. */
export function pressButtonImmediately(name) {
  return actOnDevice(() => fireEvent.press(getButton(name)));
}

export function getHeadingTitles() {
  return screen.getAllByRole('heading').map(heading => heading.props.children);
}

export function advanceTimers(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function openTab(name) {
  return pressButton(name, 'tab');
}

export async function openSettingsRow(title) {
  await openTab('Settings');
  await pressButton(new RegExp(`^${title}`));
}
