// Queries and steps that apply to every screen.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { actOnDevice } from './renderApp';

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

export function pressButton(name, role = 'button') {
  const element = screen.getByRole(role, { name });
  return actOnDevice(() => fireEvent.press(element));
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
