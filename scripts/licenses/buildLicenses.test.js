const { buildLicenses } = require('./buildLicenses');

function getNotices(id, packageNames) {
  const licenses = buildLicenses(packageNames.map(name => `/node_modules/${name}/index.js`));
  return licenses.find(license => license.id === id).notices;
}

test('packages with the same text share a notice and keep their copyright lines', () => {
  expect(getNotices('MIT', ['react', 'redux'])).toEqual([
    {
      components: [
        { name: 'react', copyright: expect.stringContaining('Meta Platforms') },
        { name: 'redux', copyright: expect.stringContaining('Dan Abramov') },
        { name: '@vvo/tzdb', copyright: expect.stringContaining('CodeAgain') },
      ],
      paragraphs: expect.arrayContaining([expect.stringMatching(/^Permission is hereby granted/)]),
    },
  ]);
});

test("a Metro package without a licence file gets React Native's notice", () => {
  const [{ components }] = getNotices('MIT', ['metro-runtime']);

  expect(components).toContainEqual({
    name: 'metro-runtime',
    copyright: expect.stringContaining('Meta Platforms'),
  });
});

test('an Apache notice includes the terms', () => {
  const [{ paragraphs }] = getNotices('Apache-2.0', ['@notifee/react-native']);

  expect(paragraphs).toContain('END OF TERMS AND CONDITIONS');
});

test('the data of the zone search is credited', () => {
  const [{ components }] = getNotices('CC-BY-4.0', []);

  expect(components.map(({ name }) => name)).toEqual(['GeoNames', 'airport-data-js']);
});
