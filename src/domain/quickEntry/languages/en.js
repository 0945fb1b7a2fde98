import { strict } from 'chrono-node/en';

const NIGHT_NOUNS = 'evening|night';
const WEEKDAY = '(?:mon|tues|wednes|thurs|fri|satur|sun)day';

export const vocabulary = {
  chrono: strict,
  numbers:
    'one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|thirteen|fourteen|fifteen',
  otherNumbers: {
    'twenty[ -]five': 25,
    'forty[ -]five': 45,
    twenty: 20,
    thirty: 30,
    forty: 40,
    fifty: 50,
    sixty: 60,
    ninety: 90,
  },
  amounts: {
    'a couple(?: of)?': 2,
    'half an?|a half|½': 0.5,
    '(?:a )?quarter of an': 0.25,
    'an?': 1,
  },
  units: {
    second: 'seconds?|secs?|s',
    minute: 'minutes?|mins?|m',
    hour: 'hours?|hrs?|h',
    day: 'days?|d',
    week: 'weeks?|wks?',
    month: 'months?',
    year: 'years?',
  },
  delayPrefix: '(?:in|after)(?: about| around| exactly| like)?|timer(?: for)?',
  delaySuffix: "from (?:now|today)|later|'? ?time|timer",
  // A round number of minutes that ends the text, unlike in 'hand in 10' and '1 in 10'.
  unitlessDelay: String.raw`(?<!(?:\d|check|hand|fill|log|sign|turn|born|one) )in (?:5|[1-5][05])$`,
  andHalf: 'and a half|½',
  andQuarter: 'and a quarter',
  and: 'and',
  weakClockPrefix:
    '(?:at|by|before|until|till)(?: about| around)?|around|@|from|between|(?<=alarm )for',
  clockSuffix: "o'? ?clock|-?ish",
  weakClockSuffix: 'hrs|h|sharp',
  minutesBeforeHour: {
    'half[ -]past|half': 30,
    '(?:a )?quarter[ -](?:past|after)': 15,
    '(?:a )?quarter[ -](?:to|till?)': -15,
    'twenty[ -]five past|25 past': 25,
    'twenty[ -]five to': -25,
    '(?:five|5) past': 5,
    '(?:ten|10) past': 10,
    '(?:twenty|20) past': 20,
    '(?<!from )five to': -5,
    '(?<!from )ten to': -10,
    'twenty to': -20,
  },
  minutesAfterHour: { fifteen: 15, thirty: 30, 'forty[ -]five': 45 },
  noon: '(?:12 ?)?(?:noon|midday)',
  midnight: '(?:12 ?)?midnight',
  days: { 0: 'today|tdy', 1: 'tomm?orr?ow|tmrw?|tmw|tomo|2moro', 2: '(?:the )?day after tomorrow' },
  periods: {
    morning: 'in the morning|morning',
    afternoon: 'in the afternoon|afternoon|arvo',
    evening: `in the evening|${NIGHT_NOUNS}|eve`,
    night: 'at night',
  },
  todayPeriods: {
    morning: 'this morning',
    afternoon: 'this (?:afternoon|arvo)',
    evening: 'tonight|tonite|this evening',
  },
  periodNouns: `morning|afternoon|eve|${NIGHT_NOUNS}`,
  periodHints: {
    morning: 'breakfast|wake|get up',
    evening: 'dinner|supper|drinks|party|pub|concert|movie|cinema',
  },
  weekdays: ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'],
  weekdayAbbreviations: ['sun', 'mon', 'tues?', 'weds?', 'thu(?:rs?)?', 'fri', 'sat'],
  nextWeek: 'next week|next(?= (?:mon|tue|wed|thu|fri|sat|sun))',
  // After one of these alone, a number of minutes needs no preposition to be a delay.
  timerSubjects:
    '(?:(?:check|flip|move|switch) )?(?:the )?(?:laundry|washing|washer|dryer|dishwasher|oven|pasta|rice|eggs?|tea|pizza|bread|dough|parking|meter)',
  clockOffsets: String.raw`DURATION (?:before|after|ahead of|prior to|(?:to|past)(?= \d))`,
  // Beside the weekdays, these are checked for misspellings.
  otherDateNames: 'tomorrow|tonight|january|february|august|september|october|november|december',
  unresolvedDates:
    `yesterday|last (?:night|week|month|year|${WEEKDAY})|ago|` +
    String.raw`after next(?! (?!at )[a-z])|${WEEKDAY} week(?! \d)|(?:first|second|third|fourth) ${WEEKDAY} (?:of|in)|` +
    String.raw`(?:days?|weeks?) (?:before|after)(?= (?:the )?\d)|` +
    "(?:christmas|new year'?s) (?:day|eve)|boxing day|good friday|easter (?:sunday|monday)|" +
    '(?:next|(?:end|start) of(?: the)?) (?:month|year)|(?:this|next|the) weekend|' +
    '(?:in|next) (?:january|february|march|april|may|june|july|august|september|october|november|december)',
  // "Sam's 21st" is a birthday.
  dayOfMonth: String.raw`(?:the |(?<!'s |my |his |her ))(?:[0-2]?\d|3[01])(?:st|nd|rd|th)(?= ?(?:[^a-z ]|$|at |by |from ))`,
  // Number words and fractions that are recognized as part of a time but have no value here.
  otherNumerals:
    '(?:six|seven|eigh|nine)teen|(?:three )?quarters(?: of)?|oh(?= (?:one|two|three|four|five|six|seven|eight|nine))',
  // Text directly after an hour, and directly before one, that probably gives its minutes.
  unreadMinutes: ' and (?:a half|a quarter|NUMBER)',
  unreadLeadingMinutes:
    'NUMBER(?: ?MINUTE_UNIT)? (?:past|to|till?) |(?:five|ten|twenty|quarter|5|10|20|25) (?:after|before|of) ',
  // 'At 10 to 3' is 2:50 or a range. 'From 10 to 3' and '10 to 11am' are ranges.
  ambiguousRanges:
    '(?:at|by|around|@) ?(?:5|10|20|two|five|ten|twenty) (?:to|till?) (?:NUMBER|noon|midnight)|' +
    String.raw`(?:5|10|20) to \d\d?(?!\d|[:.]\d| ?[ap]\.?m)`,
  // In a title, these are ordinary words and not places.
  placeHomonyms: 'reunion|turkey|sale|sam',
  fillers: 'on|the|this|coming|of|at|for|by|from|every|starting|due',
  rangePrefix: 'between',
  rangeOpener: 'from|between',
  rangeSeparator: 'to|until|till?|and|through',
  wordsAfterHour:
    'with|w|about|re|to|for|in|on|at|and|or|then|if|so|but|please|pls|ok|instead|not|near|outside|is|works',
  zonePhrases: ['PLACE time'],
  labels:
    'room|rm|gate|flight|platform|seat|table|bus|route|floor|level|suite|apt|unit|chapter|page|verse|version|v|ios|' +
    'android|python|ref|code|pin|id|no\\.|episode|season|pay|owe|costs?|price|total',
  colonLabels:
    'score|won|lost|ratio|scale|pace|odds|verse|psalms?|genesis|romans|corinthians|proverbs|isaiah|(?:read|study) (?:john|luke|mark|matthew|james|acts)',
  quantities:
    'percent|dollars?|euros?|pounds?|bucks|quid|usd|eur|gbp|kg|mg|ml|km|lbs?|miles?|mph|cups?|tsp|tbsp|inch(?:es)?|' +
    'degrees|people|guests|(?:[a-z]+ ){0,2}(?:street|road|rd|avenue|ave|lane|blvd)',
  ignored: String.raw`\d{1,2} times|\d\.\d\d (?:each|per)|good (?:morning|afternoon|evening|night)|the sun|black friday|cyber monday|usa today|24/7|(?:mon|tues|wednes|thurs|fri|satur|sun|to)day's (?=report|notes|paper|homework)|(?:ct|pt|mt) (?:scan|session|appt|appointment)|1[:-]1|1[ -]on[ -]1`,
  changeWords: 'moved?|rescheduled?|postponed|changed|pushed|delayed|brought forward',
  supersededPrefix:
    'instead of|rather than|not|was|originally(?: scheduled)?|previously|(?:old|previous|original) (?:time|date)',
  replacementPrefix: 'to|until|now|new (?:time|date|appointment|departure)',
  cancellationWords: '(?:been|is|was) cancell?ed|called off',
  // A clause with these words reports an event that is over.
  pastEventWords:
    '(?:was|were|been) delivered|(?<!be |get )(?:debited|credited)|missed (?:a )?call (?:at|on)',
  secondaryCues:
    'arrive|arrives|arrival|cancel|reply|rsvp|confirm by|doors|gates? (?:opens?|closes?)|boarding|check-?in (?:opens|closes)|' +
    'bag drop|check-?out|open|opening|hours|closes?|ends?|until|lands?|before|call us|sent|ordered|booked on|placed',
  headerLines: 'sent|from|to|cc|received',
  subjectLabel: 'subject|topic|title|event|what|re|fwd?|reminder|invitation',
  greetings: 'hi|hello|hey|dear|good (?:morning|afternoon|evening)',
  commandPrefix: '(?:please )?(?:remind me|set (?:an? )?(?:alarm|reminder))(?: to| about| for)?',
  offsetSuffix: '(?:from|(?<=weeks? )on)(?= (?:tom|mon|tue|wed|thu|fri|sat|sun))',
  notAfterDelay: 'of|before|early|hand',
  minuteSeparator: String.raw` (?=(?:1[3-9]|[2-5]\d) ?[ap]m)|(?<=at \d\d?) (?=[0-5][05](?:$| ?[,\0]))`,
  openingHours:
    'mon(?:day)? ?(?:-|to|through) ?(?:fri|sat|sun)|(?:opening|office|business) hours|(?:we are|we.re|lines are|lines) open',
};
