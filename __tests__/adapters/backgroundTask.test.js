import { AppRegistry, AppState, Platform } from 'react-native';
import { createFakeBackgroundTask } from '../../dev/adapters/fakeBackgroundTask';
import { installFakeBackgroundFetchModule } from '../support/native/fakeBackgroundFetchModule';

const taskId = 'react-native-background-fetch';
const flushPromises = () => new Promise(setImmediate);
const logger = { log: jest.fn() };

let nativeFetch;
let registerHeadlessTask;

beforeEach(() => {
  nativeFetch = installFakeBackgroundFetchModule();
  registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  registerHeadlessTask.mockClear();
  logger.log.mockClear();
  AppState.currentState = 'active';
});

function createNativeTask() {
  const { createBackgroundTask } = require('../../src/adapters/device/backgroundTask');
  const run = () =>
    new Promise(resolve => {
      nativeFetch.module.finish.mockImplementationOnce(resolve);
      nativeFetch.emitFetch({ taskId, timeout: false });
    });
  return { ...createBackgroundTask({ logger }), controls: { run } };
}

describe.each([
  ['real', createNativeTask],
  ['fake', createFakeBackgroundTask],
])('the %s backgroundTask', (name, createTask) => {
  test('finishes only after its handler has resolved', async () => {
    const task = createTask();
    const onHandled = jest.fn();
    task.subscribe(() => flushPromises().then(onHandled));
    await task.controls.run();
    expect(onHandled).toHaveBeenCalled();
  });

  test('does not call a handler that has unsubscribed', async () => {
    const task = createTask();
    const handler = jest.fn();
    task.subscribe(handler)();
    await task.controls.run();
    expect(handler).not.toHaveBeenCalled();
  });
});

test('the task survives termination and reboot', () => {
  createNativeTask().subscribe(jest.fn());
  expect(nativeFetch.module.configure.mock.calls).toEqual([
    [{ minimumFetchInterval: 15, stopOnTerminate: false, startOnBoot: true, enableHeadless: true }],
  ]);
});

test('a timeout finishes the task without running the handler', () => {
  const handler = jest.fn();
  createNativeTask().subscribe(handler);
  nativeFetch.emitFetch({ taskId, timeout: true });
  expect(nativeFetch.module.finish).toHaveBeenCalledWith(taskId);
  expect(handler).not.toHaveBeenCalled();
});

test.each([
  [false, 'backgroundTaskStarted'],
  [true, 'backgroundTaskTimedOut'],
])('a task with timeout=%s is logged as %s', (timeout, eventName) => {
  createNativeTask().subscribe(jest.fn());
  nativeFetch.emitFetch({ taskId, timeout });
  expect(logger.log).toHaveBeenCalledWith(eventName);
});

test('a rejected configuration is logged', async () => {
  const error = new Error('Background refresh is denied');
  nativeFetch.module.configure.mockRejectedValueOnce(error);
  createNativeTask().subscribe(jest.fn());
  await flushPromises();
  expect(logger.log).toHaveBeenCalledWith('adapterFailed', {
    adapterName: 'backgroundTask',
    methodName: 'subscribe',
    error,
  });
});

describe('in a process that starts in the background', () => {
  const handler = jest.fn();
  beforeEach(() => {
    AppState.currentState = 'background';
    createNativeTask().subscribe(handler);
  });

  if (Platform.OS === 'ios') {
    test('the task is configured at once, because iOS delivers it to the listener', () => {
      expect(nativeFetch.module.configure).toHaveBeenCalled();
    });
  } else {
    test('the headless task runs the handler and finishes', async () => {
      const [[, getTask]] = registerHeadlessTask.mock.calls;
      await getTask()({ taskId, timeout: false });
      expect(handler).toHaveBeenCalled();
      expect(nativeFetch.module.finish).toHaveBeenCalledWith(taskId);
    });

    test('the task is configured only when the app becomes active', () => {
      expect(nativeFetch.module.configure).not.toHaveBeenCalled();
      const [, handleChange] = AppState.addEventListener.mock.lastCall;
      handleChange('active');
      expect(nativeFetch.module.configure).toHaveBeenCalled();
    });
  }
});
