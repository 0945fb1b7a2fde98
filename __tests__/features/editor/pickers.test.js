import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { WHEEL_ROW_HEIGHT } from '../../../src/screens/editor/useWheelScroll';
import {
  chooseDate,
  enterText,
  getWheel,
  openDateSheet,
  openNewAlarm,
  stepWheel,
} from '../../support/editorSteps';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/screenSteps';

const HIDDEN = { includeHiddenElements: true };

async function openEditor(locale = {}) {
  await renderApp({ setUpDevice: adapters => adapters.deviceLocale.controls.set(locale) });
  await openNewAlarm();
}

function getWheelScrollView(label) {
  return getWheel(label).find(node => node.type === 'RCTScrollView');
}

/** Scrolls to `rowCount` rows from the wheel's initial position. */
function scrollWheel(label, rowCount) {
  const scrollView = getWheelScrollView(label);
  const y = scrollView.props.contentOffset.y + rowCount * WHEEL_ROW_HEIGHT;
  act(() => scrollView.props.onScroll({ nativeEvent: { contentOffset: { y } } }));
}

describe('the time wheel', () => {
  test('takes the value in its centre while it is still moving', async () => {
    await openEditor();

    scrollWheel('Minute', 20.3);

    expect(screen.getByText('Rings in 1 h 20 min')).toBeOnTheScreen();
  });

  test('keeps a tapped value while it scrolls there', async () => {
    await openEditor();

    fireEvent.press(within(getWheel('Minute')).getByText('59', HIDDEN));
    scrollWheel('Minute', -0.2);

    expect(getWheel('Minute')).toHaveAccessibilityValue({ text: '59' });
  });

  test('follows a drag that interrupts the scroll to a tapped value', async () => {
    await openEditor();
    fireEvent.press(within(getWheel('Minute')).getByText('59', HIDDEN));

    act(() => getWheelScrollView('Minute').props.onScrollBeginDrag());
    scrollWheel('Minute', 3);

    expect(getWheel('Minute')).toHaveAccessibilityValue({ text: '3' });
  });

  test('changes AM to PM when the hour passes 12', async () => {
    await openEditor();

    stepWheel('Hour', 1);

    expect(getWheel('Hour')).toHaveAccessibilityValue({ text: '12 PM' });
    expect(getWheel('AM or PM')).toHaveAccessibilityValue({ text: 'PM' });
  });

  test('has no AM or PM on a 24-hour phone', async () => {
    await openEditor({ uses24HourClock: true });

    stepWheel('Hour', 6);

    expect(getWheel('Hour')).toHaveAccessibilityValue({ text: '17' });
    expect(screen.queryByLabelText('AM or PM')).toBeNull();
  });
});

describe('the month grid', () => {
  test('offers no day or month before today', async () => {
    await openEditor();

    await openDateSheet();

    expect(screen.getByRole('button', { name: 'Saturday, January 9' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Today, Sunday, January 10' })).toBeSelected();
    expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
  });

  test('offers no day or month beyond 5 years', async () => {
    await openEditor();
    await chooseDate(2032, 'January', 10);

    await openDateSheet();

    expect(screen.getByRole('button', { name: 'Sunday, January 11' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
  });

  test('steps to the next month', async () => {
    await openEditor();
    await openDateSheet();

    await pressButton('Next month');
    await pressButton('Monday, February 1');

    expect(screen.getByRole('button', { name: 'Date, Mon, February 1, 2027' })).toBeOnTheScreen();
  });

  test.each([
    ['en-US', 'Sun'],
    ['en-GB', 'Mon'],
  ])('starts the week of %s with %s', async (languageTag, expectedWeekday) => {
    await openEditor({ languageTag });

    await openDateSheet();

    expect(screen.getAllByText(/^(Sun|Mon)$/, HIDDEN)[0]).toHaveTextContent(expectedWeekday);
  });
});

test('a zone search without a match says what to try', async () => {
  await openEditor();
  await pressButton('Time zone, London');

  enterText('Search time zones', 'Atlantis');

  expect(screen.getByText('Try the country, or a large city nearby.')).toBeOnTheScreen();
});
