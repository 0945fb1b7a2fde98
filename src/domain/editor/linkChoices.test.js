import { MAX_NOTES_LENGTH } from '../../constants/limits';
import { getLinkChoices } from './linkChoices';

const ZOOM = 'https://zoom.us/j/0005550001';
const PAGE = 'https://example.org/agenda';

function getChoiceUrls(notes) {
  const form = { title: 'Review', link: ZOOM, notes, source: null };
  return getLinkChoices(form);
}

test('a link at the end of the notes is a choice', () => {
  expect(getChoiceUrls(`Agenda: ${PAGE}`)).toEqual([ZOOM, PAGE]);
});

test('a link that the length limit of the notes has cut is no choice', () => {
  const notes = `${PAGE} https://zoom.us/j/00055`.padStart(MAX_NOTES_LENGTH, 'word ');

  expect(getChoiceUrls(notes)).toEqual([ZOOM, PAGE]);
});
