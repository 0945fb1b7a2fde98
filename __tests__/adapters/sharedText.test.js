import { createNotifeeDevice } from './createNotifeeDevice';
import { createFakeSharedText } from '../../dev/adapters/fakeSharedText';
import { AlarmSystem } from '../../modules/alarm-system';
import { createSharedText } from '../../src/adapters/device/sharedText';
import { waitUntilIdle } from '../support/startTestProcess';

const MESSAGE = 'Dr Müller, 18 Jan 09:30 🦷\nQ&A: https://example.org/?a=1+2&b=100%#top';

let handler;
let logger;

function createRealDriver() {
  const { receiveItem } = createNotifeeDevice().alarmSystem;
  return {
    subscribe: createSharedText({ logger }).subscribe,
    share: value => receiveItem({ kind: 'text', value }),
    openUrl: value => receiveItem({ kind: 'url', value }),
  };
}

function createFakeDriver() {
  const { subscribe, controls } = createFakeSharedText();
  return { subscribe, share: controls.share };
}

async function readTexts() {
  await waitUntilIdle();
  return handler.mock.calls.map(([text]) => text);
}

beforeEach(() => {
  jest.useFakeTimers();
  handler = jest.fn(async () => {});
  logger = { log: jest.fn() };
});

describe.each([
  ['real', createRealDriver],
  ['fake', createFakeDriver],
])('shared text contract: %s', (_, createDriver) => {
  let driver;

  beforeEach(() => {
    driver = createDriver();
  });

  test('delivers the texts that arrived before the launch, oldest first', async () => {
    driver.share(MESSAGE);
    driver.share('Call mum at 3');
    driver.subscribe(handler);

    expect(await readTexts()).toEqual([MESSAGE, 'Call mum at 3']);
  });

  test('delivers a text that arrives while the app runs', async () => {
    driver.subscribe(handler);
    await waitUntilIdle();
    driver.share(MESSAGE);

    expect(await readTexts()).toEqual([MESSAGE]);
  });

  test('does not deliver a text again to a later subscriber', async () => {
    driver.share(MESSAGE);
    const unsubscribe = driver.subscribe(handler);
    await waitUntilIdle();
    unsubscribe();
    driver.subscribe(handler);

    expect(await readTexts()).toEqual([MESSAGE]);
  });

  test('delivers nothing after unsubscribing', async () => {
    const unsubscribe = driver.subscribe(handler);
    await waitUntilIdle();
    unsubscribe();
    driver.share(MESSAGE);

    expect(await readTexts()).toEqual([]);
  });
});

test.each([
  [`onthedot://new?text=${encodeURIComponent(MESSAGE)}`, [MESSAGE]],
  ['OnTheDot://NEW/?from=mail&text=Call+mum', ['Call mum']],
  ['onthedot://new?text=100%', ['100%']],
  ['onthedot://new?text=caf%C3', ['caf\uFFFD']],
  ['onthedot://new', ['']],
  ['onthedot://settings?text=Exam', []],
  ['onthedot://new/other?text=Exam', []],
  ['https://new?text=Exam', []],
  ['not a URL', []],
])('the URL %s delivers %j', async (url, expectedTexts) => {
  const driver = createRealDriver();
  driver.openUrl(url);
  driver.subscribe(handler);

  expect(await readTexts()).toEqual(expectedTexts);
  expect(logger.log).not.toHaveBeenCalled();
});

test('logs a failed read and delivers its text with the next one', async () => {
  const driver = createRealDriver();
  jest.spyOn(AlarmSystem, 'takeIncomingItems').mockRejectedValueOnce(new Error('Unavailable'));
  driver.share('First');
  driver.subscribe(handler);
  await waitUntilIdle();
  driver.share('Second');

  expect(await readTexts()).toEqual(['First', 'Second']);
  expect(logger.log).toHaveBeenCalledWith('adapterFailed', expect.anything());
});
