import {
  findAbbreviationZone,
  ZONE_ABBREVIATIONS,
  ZONE_BY_LONG_NAME,
} from '../../timeZones/commonNames';
import { findOffsetZone } from '../../timeZones/offsets';
import { findPlaceZone } from '../../timeZones/placeIndex';
import { joinAlternatives, WORD_END, WORD_START, createLexicon } from '../lexicon';
import { getContext } from './scanner';

const AFTER_TIME = String.raw`(?<=[\0\d],? ?[([]?)`;
const UTC_OFFSET =
  /\(?(?:\b(?:utc|gmt) ?|(?<=t\d\d:\d\d|:\d\d:\d\d|\0\d\d:\d\d(?=\+)))([+-]) ?(\d{1,2})(?::?(\d\d))?(?!\d)\)?/g;
const ABBREVIATION = new RegExp(
  `(?:${AFTER_TIME}|(?<=times (?:are )?(?:in )?))(?:${ZONE_ABBREVIATIONS.join('|')})${WORD_END}`,
  'g',
);
const ZULU = /(?<=\0)z\b/g;
const PLACE = String.raw`([a-z\u0430-\u044f\u0621-\u064a.]{2,15}(?: [a-z\u0430-\u044f\u0621-\u064a]{2,15}){0,2}?|[\u4e00-\u9fff]{2,4})`;
// Outlook and Zoom: '(UTC+01:00) Amsterdam, Berlin' and '10:00 AM Europe/London'.
const PLACE_AFTER_OFFSET = /(?<=\0 )[a-z]{3,15}(?: [a-z]{3,15})?(?=,| *$| *\n)/g;
const IANA_NAME =
  /\b(?:africa|america|asia|atlantic|australia|europe|pacific)\/(?:[a-z_]+\/)?([a-z_]+)/g;

function compilePatterns({ collect }) {
  const longNames = createLexicon([
    ...collect(({ zones = {} }) => Object.entries(zones)),
    ...Object.entries(ZONE_BY_LONG_NAME),
  ]);
  const phrases = collect(({ zonePhrases }) => zonePhrases).map(phrase =>
    joinAlternatives([phrase]).replace('PLACE', PLACE),
  );
  return {
    longNames,
    longName: new RegExp(
      `${WORD_START}${longNames.capture('name')}${WORD_END}(?: \\(us (?:and|&) canada\\))?`,
      'g',
    ),
    placePhrases: phrases.map(
      phrase =>
        new RegExp(`(?:${AFTER_TIME}${phrase}${WORD_END}|${WORD_START}${phrase}(?=,? ?\\0))`, 'g'),
    ),
  };
}

const createToken = (timeZone, fields) => timeZone && { type: 'zone', timeZone, ...fields };

/** Reads 'UTC+9'. An offset that no zone has all year is unresolved. */
export function scanUtcOffsets(scanner) {
  scanner.scan(UTC_OFFSET, ([, sign, hours, minutes = 0]) => {
    const timeZone = findOffsetZone(Number(`${sign}1`) * (hours * 60 + Number(minutes)));
    return { type: 'zone', timeZone, isOffset: true, isUnresolved: !timeZone };
  });
}

/** Reads 'ET', 'Pacific Time' and 'London time'. The clock times must have been scanned. */
export function scanZoneNames(scanner, grammar, deviceTimeZone) {
  const { longName, longNames, placePhrases } = grammar.compile(compilePatterns);
  scanner.scan(longName, match => createToken(longNames.read('name', match)));
  scanner.scan(IANA_NAME, ([, city]) => createToken(findPlaceZone(city)));
  scanner.scan(ZULU, () => createToken('UTC'));
  scanner.scan(ABBREVIATION, match => {
    const { 0: abbreviation, index } = match;
    // In lower case, 'et', 'est' and 'ist' are words of French and German.
    const isUpperCase = scanner.originalText.startsWith(abbreviation.toUpperCase(), index);
    const { before } = getContext({ ...match, input: scanner.foldedText });
    const isZone =
      isUpperCase || /[ap]m $/.test(before) || /^(?:utc|gmt|cet|msk)$/.test(abbreviation);
    return (
      isZone &&
      createToken(findAbbreviationZone(abbreviation, deviceTimeZone), {
        needsClockBefore: !/times/.test(before),
      })
    );
  });
  for (const pattern of placePhrases) {
    scanner.scan(pattern, match => createToken(findPlaceZone(match[1] ?? match[2])));
  }
  scanner.scan(PLACE_AFTER_OFFSET, ({ 0: place, index }) => {
    const isLabel = scanner.tokens.some(({ isOffset, end }) => isOffset && end === index - 1);
    return isLabel && createToken(findPlaceZone(place));
  });
}
