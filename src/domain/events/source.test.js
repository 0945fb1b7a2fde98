import { createTextScanner } from './source';

const EVENT = { title: 'Review', url: null, location: null, notes: 'https://zoom.us/j/0005550001' };

test('identical text is scanned once, whatever the title', () => {
  const { scanText } = createTextScanner();
  expect(scanText({ ...EVENT, title: 'Stand-up' })).toBe(scanText(EVENT));
});

test('a link in the title is found', () => {
  const { scanText } = createTextScanner();
  scanText({ ...EVENT, notes: null });
  expect(scanText({ ...EVENT, title: EVENT.notes, notes: null }).link).toBe(EVENT.notes);
});

test('a scanner reuses the previous results and keeps only those that it used', () => {
  const previousScanner = createTextScanner();
  const scan = previousScanner.scanText(EVENT);
  previousScanner.scanText({ ...EVENT, notes: 'Other notes' });

  const { scanText, results } = createTextScanner(previousScanner.results);

  expect(scanText(EVENT)).toBe(scan);
  expect(results.size).toBe(1);
});
