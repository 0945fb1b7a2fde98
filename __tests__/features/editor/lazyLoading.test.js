import { openNewAlarm } from '../../support/editorSteps';
import { renderApp } from '../../support/renderApp';
import { openTab } from '../../support/screenSteps';

const mockLoadedModules = [];

function mockLoadModule(name, path) {
  mockLoadedModules.push(name);
  return jest.requireActual(path);
}

jest.mock('../../../src/domain/quickEntry/parseQuickEntry', () =>
  mockLoadModule('lineParser', '../../../src/domain/quickEntry/parseQuickEntry'),
);
jest.mock('../../../src/domain/quickEntry/parseMessage', () =>
  mockLoadModule('messageParser', '../../../src/domain/quickEntry/parseMessage'),
);
jest.mock('../../../src/domain/timeZones/search', () =>
  mockLoadModule('zoneSearch', '../../../src/domain/timeZones/search'),
);

test('the parsers and the zone search load only with the Editor', async () => {
  await renderApp();
  await openTab('Import');
  await openTab('Settings');
  expect(mockLoadedModules).toEqual([]);

  await openNewAlarm();

  expect(mockLoadedModules.sort()).toEqual(['lineParser', 'messageParser', 'zoneSearch']);
});
