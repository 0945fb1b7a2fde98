// A test that expects an error replaces the recorder with
// jest.spyOn(console, 'error').mockImplementation(() => {}).
import { format } from 'node:util';
import { reportMissingMessages } from '../../../dev/reportMissingMessages';

reportMissingMessages();

const errors = [];

function recordError(...values) {
  errors.push(new Error(`Unexpected console.error: ${format(...values)}`));
}

beforeEach(() => {
  console.error = recordError;
});

afterEach(() => {
  const [firstError] = errors.splice(0);
  if (firstError) {
    throw firstError;
  }
});
