import { enterText, openNewAlarm } from '../../support/editorSteps';
import { renderApp } from '../../support/renderApp';

const mockLoadedModules = [];

function mockLoad(name) {
  mockLoadedModules.push(name);
  return jest.requireActual(name);
}

jest.mock('chrono-node/en', () => mockLoad('chrono-node/en'));
jest.mock('chrono-node/de', () => mockLoad('chrono-node/de'));
jest.mock('../../../src/domain/timeZones/places.json', () =>
  mockLoad('../../../src/domain/timeZones/places.json'),
);

test('the parser loads with the Editor, without other languages or the zone index', async () => {
  await renderApp();
  expect(mockLoadedModules).toEqual([]);

  await openNewAlarm();
  await enterText('Title', 'Call mum at 3');

  expect(mockLoadedModules).toEqual(['chrono-node/en']);
});
