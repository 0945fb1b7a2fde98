import { isDateKey } from '../../utils/zonedTime';

const ISO_TIME_PATTERN = /^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}\.\d{3}Z$/;

export const isString = value => typeof value === 'string';
export const isBoolean = value => typeof value === 'boolean';
export const isTime = value => ISO_TIME_PATTERN.test(value) && !Number.isNaN(Date.parse(value));
export const isTimeOrDate = value => isTime(value) || isDateKey(value);
export const allowNull = isValid => value => value === null || isValid(value);
export const allowValues = values => value => values.includes(value);
