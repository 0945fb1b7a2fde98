import { NativeModules } from 'react-native';
import { createFakeLogger } from '../../dev/adapters/fakeLogger';
import { createMemoryPersistence } from '../../dev/adapters/memoryPersistence';
import { MINUTE_MS } from '../../src/constants/time';
import { MAX_LENGTH_BY_LOG_NAME } from '../../src/domain/diagnostics/retention';
import { createFakeFileSystemModule } from '../support/native/fakeFileSystemModule';

const { nativeModule, disk } = createFakeFileSystemModule();
NativeModules.RNFSManager = nativeModule;
const { createLogger } = require('../../src/adapters/diagnostics/logger');

const TIME_TEXT = '2027-01-10T10:00:00.000Z';
const appendFile = jest.spyOn(nativeModule, 'appendFile');
const flushPromises = () => new Promise(setImmediate);

let time;
let options;

beforeEach(() => {
  disk.reset();
  appendFile.mockClear();
  time = Date.parse(TIME_TEXT);
  options = { clock: { getTime: () => time }, persistence: createMemoryPersistence() };
});

/** Logs 4,000 entries, several times the capacity of either log, in 40 batches. */
async function overflowLog(logger, eventName) {
  for (let index = 0; index < 4000; index += 1) {
    logger.log(eventName, { index });
    if (index % 100 === 99) {
      await flushPromises();
    }
  }
}

describe.each([
  ['real', createLogger],
  ['fake', createFakeLogger],
])('the %s logger', (_, createAdapter) => {
  test('is empty after installation', async () => {
    expect(await createAdapter(options).readLogs()).toEqual({ events: [], triggers: [] });
  });

  test('returns redacted entries in order, right after they were logged', async () => {
    const logger = createAdapter(options);
    logger.log('actionPressed', { kind: 'open', title: 'Dentist' });
    logger.log('triggerCancelled');
    logger.log('adapterFailed', { error: 'Unable to open https://example.org' });

    expect(await logger.readLogs()).toEqual({
      events: [
        `${TIME_TEXT} actionPressed kind=open title=*`,
        `${TIME_TEXT} adapterFailed | error: "Unable to open *"`,
      ],
      triggers: [`${TIME_TEXT} triggerCancelled`],
    });
  });

  test('keeps the entries of an earlier process', async () => {
    createAdapter(options).log('first');
    await flushPromises();
    const logger = createAdapter(options);
    logger.log('second');

    expect((await logger.readLogs()).events).toEqual([`${TIME_TEXT} first`, `${TIME_TEXT} second`]);
  });

  test('keeps as many of the latest entries as fit', async () => {
    const logger = createAdapter(options);
    await overflowLog(logger, 'synced');

    const formatEntry = index => `${TIME_TEXT} synced index=${index}`;
    const length = Math.floor(MAX_LENGTH_BY_LOG_NAME.events / (formatEntry(3999).length + 1));
    expect((await logger.readLogs()).events).toEqual(
      Array.from({ length }, (__, offset) => formatEntry(4000 - length + offset)),
    );
  });

  test('evicts no failure for trigger entries', async () => {
    const logger = createAdapter(options);
    logger.log('adapterFailed');
    await overflowLog(logger, 'triggerRegistered');

    expect((await logger.readLogs()).events).toEqual([`${TIME_TEXT} adapterFailed`]);
  });
});

describe('the log file', () => {
  test('receives entries in one batch, after log has returned', async () => {
    const logger = createLogger(options);
    ['first', 'second', 'third'].forEach(eventName => logger.log(eventName));
    expect(appendFile).not.toHaveBeenCalled();

    await flushPromises();
    expect(appendFile).toHaveBeenCalledTimes(1);
  });

  test('has one predecessor of bounded size, in the caches directory', async () => {
    const logger = createLogger(options);
    await overflowLog(logger, 'synced');
    logger.log('last');
    await flushPromises();

    const path = `${nativeModule.RNFSCachesDirectoryPath}/diagnostics-events.log`;
    expect([...disk.files.keys()].sort()).toEqual([path, `${path}.1`]);
    const sizes = [...disk.files.values()].map(file => file.sizeBytes);
    expect(Math.max(...sizes)).toBeLessThan(2 * MAX_LENGTH_BY_LOG_NAME.events);
  });

  describe('on a full disk', () => {
    let logger;

    beforeEach(async () => {
      disk.isFull = true;
      logger = createLogger(options);
      logger.log('first');
      await flushPromises();
    });

    test('is not written again for each entry', async () => {
      await overflowLog(logger, 'synced');
      expect(appendFile).toHaveBeenCalledTimes(1);
    });

    test('still returns the unwritten entries', async () => {
      expect((await logger.readLogs()).events).toEqual([`${TIME_TEXT} first`]);
    });

    test('receives the unwritten entries with the first entry a minute later', async () => {
      disk.isFull = false;
      time += MINUTE_MS;
      logger.log('second');
      await flushPromises();

      expect((await createLogger(options).readLogs()).events).toEqual([
        `${TIME_TEXT} first`,
        '2027-01-10T10:01:00.000Z second',
      ]);
    });
  });
});
