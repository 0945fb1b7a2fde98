import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, ScrollView } from 'react-native';
import { openNewAlarm } from '../../support/editorSteps';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/screenSteps';

async function openEditor() {
  await renderApp();
  await openNewAlarm();
}

function emitKeyboardEvent(change, height) {
  const eventName = `keyboard${Platform.OS === 'ios' ? 'Will' : 'Did'}${change}`;
  act(() => DeviceEventEmitter.emit(eventName, { duration: 0, endCoordinates: { height } }));
}

test('Save stays above the keyboard as it opens and closes', async () => {
  await openEditor();

  emitKeyboardEvent('Show', 300);
  expect(screen.getByTestId('editor-footer')).toHaveStyle({ paddingBottom: 312 });
  emitKeyboardEvent('Hide', 300);
  expect(screen.getByTestId('editor-footer')).toHaveStyle({ paddingBottom: 16 });
});

test('the keyboard does not cover the time that is being typed', async () => {
  await openEditor();
  await pressButton('Type the time');
  const input = screen.getByLabelText('Time, as digits');
  input.parent.instance.isFocused = () => true;
  input.parent.instance.measureLayout = (_ancestor, onMeasured) => onMeasured(0, 216);

  fireEvent(input, 'layout', { nativeEvent: { layout: { height: 220 } } });

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 200, animated: true });
});

test('the title is focused on opening', async () => {
  await openEditor();

  expect(screen.getByLabelText('Title')).toHaveProp('autoFocus', true);
});

test('no scroll view takes a tap to dismiss the keyboard', async () => {
  await openEditor();
  await pressButton(/^Date, /);

  const editorScrollViews = screen.root.findAll(
    node => node.type === 'RCTScrollView' && node.props.testID !== 'alarm-list',
  );

  expect(editorScrollViews.map(node => node.props.keyboardShouldPersistTaps)).toEqual(
    Array(5).fill('handled'),
  );
});

test('the return key in the link field moves to the notes', async () => {
  await openEditor();
  const { focus } = screen.getByLabelText('Notes').parent.instance;
  focus.mockClear();

  fireEvent(screen.getByLabelText('Link'), 'submitEditing');

  expect(focus.mock.contexts.map(input => input.props['aria-label'])).toEqual(['Notes']);
});
