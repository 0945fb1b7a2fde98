import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import {
  enterText,
  isEditorOpen,
  openNewAlarm,
  pressSave,
  stepWheel,
} from '../../support/editorSteps';
import { actOnDevice, readStoredRecords, renderApp } from '../../support/renderApp';
import { pressButton, queryButton } from '../../support/screenSteps';

function pressAndroidBack() {
  return actOnDevice(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

function swipeSheetDown() {
  const [sheet] = screen.root.findAll(node => node.props.preventNativeDismiss === true);
  const event = { nativeEvent: { dismissCount: 1 } };
  return actOnDevice(() => fireEvent(sheet, 'nativeDismissCancelled', event));
}

async function openEditor() {
  const app = await renderApp();
  await openNewAlarm();
  return app;
}

test('an untouched form closes without a confirmation', async () => {
  await openEditor();

  await pressButton('Close');

  expect(isEditorOpen()).toBe(false);
});

test('a change that was undone needs no confirmation', async () => {
  await openEditor();
  stepWheel('Hour', 1);
  stepWheel('Hour', -1);

  await pressButton('Close');

  expect(isEditorOpen()).toBe(false);
});

describe.each([
  ['Close', () => pressButton('Close')],
  Platform.OS === 'ios' ? ['a swipe down', swipeSheetDown] : ['Back', pressAndroidBack],
])('%s with unsaved changes', (_gesture, leaveEditor) => {
  test('keeps the form after "Keep editing"', async () => {
    await openEditor();
    enterText('Link', 'not a link yet');

    await leaveEditor();
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Link')).toHaveDisplayValue('not a link yet');
  });

  test('offers no "Discard" during a slow Save, which then completes', async () => {
    const { adapters } = await openEditor();
    const { setItem } = adapters.keyValueStorage;
    let finishWrite;
    jest.spyOn(adapters.keyValueStorage, 'setItem').mockImplementationOnce(async (...entry) => {
      await new Promise(resolve => (finishWrite = resolve));
      return setItem(...entry);
    });
    enterText('Title', 'Exam');
    await pressSave();

    await leaveEditor();
    expect(queryButton('Discard')).toBeNull();
    expect(isEditorOpen()).toBe(true);
    await actOnDevice(finishWrite);

    expect(isEditorOpen()).toBe(false);
    expect(readStoredRecords(adapters).alarms).toMatchObject([{ title: 'Exam' }]);
  });

  test('saves nothing after "Discard"', async () => {
    const { adapters } = await openEditor();
    enterText('Title', 'Exam');

    await leaveEditor();
    await pressButton('Discard');

    expect(isEditorOpen()).toBe(false);
    expect(readStoredRecords(adapters).alarms).toEqual([]);
  });
});
