import { findMessageProblems } from '../../scripts/localization/findMessageProblems';
import { listLanguages, readMessages } from '../../scripts/localization/messageFiles';

test.each(listLanguages())('%s has every key, placeholder and plural form', language => {
  expect(findMessageProblems(readMessages('en'), readMessages(language), language)).toEqual([]);
});
