import {
  createImportForm,
  createSavePayload,
  getRingTimes,
  listTimingOptions,
  setFormTime,
  toggleTiming,
} from './form';
import { createFormTime } from './formTime';

describe('the form of an event that starts in two hours', () => {
  const NOW = Date.parse('2027-01-10T10:00Z');
  const getTime = clockTime => Date.parse(`2027-01-10T${clockTime}Z`);
  const source = { startAt: '2027-01-10T12:00:00.000Z', content: { title: 'Review' } };
  const createForm = timings =>
    createImportForm({ source }, { newId: 'id', timings, now: NOW, deviceTimeZone: 'UTC' });
  const setPickers = (form, clockTime) =>
    setFormTime(form, createFormTime(getTime(clockTime), 'UTC'));

  test('disables the lead times that have passed', () => {
    const disabledOptions = listTimingOptions(createForm([0]), NOW).filter(
      option => option.isDisabled,
    );
    expect(disabledOptions.map(option => option.timing)).toEqual([
      -120,
      -180,
      'eveningBefore',
      -1440,
      -10080,
    ]);
  });

  test('shows a lead time that is no preset as selected', () => {
    const selectedOptions = listTimingOptions(createForm([-7]), NOW).filter(
      option => option.isSelected,
    );
    expect(selectedOptions).toMatchObject([{ timing: -7, fireAt: getTime('11:53') }]);
  });

  test('keeps its last timing', () => {
    expect(toggleTiming(createForm([0]), 0).timings).toEqual([0]);
  });

  test('shows the remaining timing on the pickers', () => {
    expect(toggleTiming(createForm([0, -15]), 0).time.fireAt).toBe(getTime('11:45'));
  });

  test('replaces only the shown timing when the pickers move', () => {
    const form = setPickers(createForm([-15, 0]), '11:20');
    expect(getRingTimes(form, NOW)).toEqual(['11:20', '12:00'].map(getTime));
  });

  test('replaces a time on the pickers by the lead time that is chosen next', () => {
    expect(toggleTiming(setPickers(createForm([0]), '11:20'), -5).timings).toEqual([-5]);
  });

  test('has no changes after a timing is removed and added again', () => {
    const initialForm = createForm([0, -15]);
    const form = toggleTiming(toggleTiming(initialForm, 0), 0);
    expect(createSavePayload(initialForm, form).changedFields).toEqual([]);
  });
});
