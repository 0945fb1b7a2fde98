import { parseTypedTime } from './typedTime';

test.each([
  ['9', null, '9', 9, 0],
  ['21', null, '21', 21, 0],
  ['93', null, '9:3', 9, 30],
  ['930', null, '9:30', 9, 30],
  ['175', null, '17:5', 17, 50],
  ['0005', null, '00:05', 0, 5],
  ['2359', null, '23:59', 23, 59],
  ['930', 12, '9:30', 21, 30],
  ['1215', 0, '12:15', 0, 15],
  ['1215', 12, '12:15', 12, 15],
  ['0930', 12, '09:30', 9, 30],
  ['2130', 0, '21:30', 21, 30],
])('%s with periodStartHour=%s reads %s', (digits, periodStartHour, text, hour, minute) => {
  expect(parseTypedTime(digits, periodStartHour)).toEqual({ text, hour, minute });
});

test.each(['97', '975', '2400', '1260', '12345'])('%s is no time', digits => {
  expect(parseTypedTime(digits, null)).toBeNull();
});
