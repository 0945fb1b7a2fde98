import { isDateKey } from '../../utils/zonedTime';
import { EVENING_BEFORE } from '../events/timings';

const ISO_TIME_PATTERN = /^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}\.\d{3}Z$/;

export const isString = value => typeof value === 'string';
export const isBoolean = value => typeof value === 'boolean';
export const isTime = value => ISO_TIME_PATTERN.test(value) && !Number.isNaN(Date.parse(value));
export const isDate = value => isDateKey(value) && !Number.isNaN(Date.parse(value));
export const isTimeOrDate = value => isTime(value) || isDateKey(value);
export const allowNull = isValid => value => value === null || isValid(value);
export const allowValues = values => value => values.includes(value);
export const allowArrayOf = isValid => value => Array.isArray(value) && value.every(isValid);
export const isTiming = value =>
  Number.isInteger(value) || value === EVENING_BEFORE || isTime(value);
export const isNullableString = allowNull(isString);

/** True for an object with any subset of the content fields, as the edits of an event have. */
export const isPartialContent = value =>
  typeof value === 'object' &&
  value !== null &&
  Object.values(value).every(isNullableString) &&
  value.title !== null;

export const isContent = value => isPartialContent(value) && isString(value.title);

export const isSuspendedAlarm = value =>
  isString(value?.id) &&
  isTiming(value.timing) &&
  isTime(value.fireAt) &&
  isBoolean(value.isOverdue);
