const appInfo = require('../src/constants/appInfo.json');
const { buildAppInfo } = require('./generateAppInfo');

test('appInfo.json matches package.json (update it with `npm run generate:app-info`)', () => {
  expect(appInfo).toEqual(buildAppInfo());
});
