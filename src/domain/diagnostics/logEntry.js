import { redactDetail, redactMessage } from './redaction';

const MAX_CAUSE_DEPTH = 5;
const MAX_FRAME_COUNT = 3;
const STACK_FRAME = /^\s+at .*:(\d+:\d+)\)?$/gm;

/** Returns `details` as redacted `key=value` pairs. A number whose key ends in `At` is a time. */
export function formatDetails(details) {
  return Object.entries(details)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => {
      const isTime = key.endsWith('At') && typeof value === 'number';
      return `${key}=${redactDetail(key, isTime ? new Date(value).toJSON() : value)}`;
    })
    .join(' ');
}

/** Libraries also reject with strings, numbers and plain objects. */
function formatError(error) {
  if (typeof error !== 'object') {
    return typeof error === 'number' ? `code=${error}` : `"${redactMessage(String(error))}"`;
  }
  const { name, code, domain, message = '', stack = '' } = error;
  const positions = [...String(stack).matchAll(STACK_FRAME)].map(([, position]) => position);
  return [
    formatDetails({ type: name, code, domain }),
    `"${redactMessage(String(message))}"`,
    positions.length > 0 && `at ${positions.slice(0, MAX_FRAME_COUNT).join(',')}`,
  ]
    .filter(Boolean)
    .join(' ');
}

function formatCauseChain(error, depth = 0) {
  if (error === undefined || error === null || depth === MAX_CAUSE_DEPTH) {
    return [];
  }
  const label = depth === 0 ? 'error' : 'cause';
  return [`| ${label}: ${formatError(error)}`, ...formatCauseChain(error.cause, depth + 1)];
}

/** Returns one ASCII line without private text. Never throws, whatever `details` holds. */
export function formatLogEntry(time, eventName, details) {
  const prefix = `${new Date(time).toJSON()} ${eventName}`;
  try {
    const { error, ...values } = details ?? {};
    return [prefix, formatDetails(values), ...formatCauseChain(error)].filter(Boolean).join(' ');
  } catch {
    return `${prefix} | unreadable details`;
  }
}
