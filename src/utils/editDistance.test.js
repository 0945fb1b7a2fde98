import { getEditDistance } from './editDistance';

test.each([
  ['friday', 'friday', 0],
  ['frday', 'friday', 1],
  ['fridday', 'friday', 1],
  ['fryday', 'friday', 1],
  ['firday', 'friday', 1],
  ['wendsday', 'wednesday', 2],
  ['', 'may', 3],
])('the distance from %p to %p is %i', (source, target, expectedDistance) => {
  expect(getEditDistance(source, target)).toBe(expectedDistance);
});
