import { strict } from 'chrono-node/zh/hans';

const DIGITS = ['', ...'一二三四五六七八九'];
const WEEK = '(?:星期|周|礼拜)';

function spellNumber(value) {
  const tens = Math.floor(value / 10);
  return `${tens > 1 ? DIGITS[tens] : ''}${tens > 0 ? '十' : ''}${DIGITS[value % 10]}`;
}

// In descending order, so that 十五 is tried before 十.
const NUMBERS = Array.from({ length: 59 }, (_, index) => [spellNumber(59 - index), 59 - index]);
// A numeral is an hour, a minute or an amount only next to its unit.
const NUMBER_CONTEXT = '(?<!(?:星期|周|礼拜).)(?=[点分个小天周秒]|$)|(?<=点(?:零.|.?十.?))';

const MINUTES_TO_HOUR = { '差[五5]分': -5, '差(?:十|10)分': -10, 差一刻: -15 };

// 点 also counts the items of a list, as in 三点建议 and 以下3点.
const POINT_COUNT = '[0-9两二三四五六七八九十]点';
const COUNTED_POINTS =
  `(?<![午晨早晚上天日号0-9十])${POINT_COUNT}(?:改进|修改)?(?:建议|意见|要求|经验|心得|体会|看法|原因|理由|需?要注意)|` +
  `(?:整理|提出|补充|列出|[以如]下|第|这|[涨跌]了)${POINT_COUNT}(?![半钟整的前])`;

export const vocabulary = {
  chrono: strict,
  otherNumbers: {
    ...Object.fromEntries(
      NUMBERS.map(([word, value]) => [`(?<!星期|周|礼拜)${word}(?:${NUMBER_CONTEXT})`, value]),
    ),
    [`两(?:${NUMBER_CONTEXT})`]: 2,
    '零(?=点)': 0,
  },
  amounts: { 半: 0.5 },
  units: {
    second: '秒钟?',
    minute: '分钟?',
    hour: '个?(?:小时|钟头)',
    day: '天',
    week: `个?${WEEK}`,
    month: '个月',
    year: '年',
  },
  durations: { 一刻钟: 15 },
  delayPrefix: '(?<!点)再?过',
  delaySuffix: '[之以]?后',
  clockSuffix: '点(?:钟|整(?!理))?|(?<=\\d)时',
  minuteSuffix: '分',
  minutesBeforeHour: MINUTES_TO_HOUR,
  minutesAfterHour: { 半: 30, 一刻: 15, 三刻: 45, ...MINUTES_TO_HOUR },
  noon: '(?:中午|正午)(?! ?[\\d一二两十])',
  midnight: '午夜(?! ?[\\d十])',
  days: { 0: '今[天日]', 1: '明[天日]', 2: '后天', 3: '大后天' },
  periods: {
    morning: '早上|早晨|上午|凌晨|清晨',
    afternoon: '下午|中午',
    evening: '晚上|傍晚|晚(?=[\\d六七八九十])|午夜',
    night: '夜里|半夜|深夜',
  },
  todayPeriods: { morning: '今早', evening: '今晚|今夜' },
  tomorrowPeriods: { morning: '明早', evening: '明晚' },
  periodHints: { morning: '起床|早[饭餐]', evening: '晚[饭餐]' },
  weekdays: ['[日天]', ...'一二三四五六'].map(name => `${WEEK}${name}`),
  nextWeek: `下个?(?=${WEEK}[一二三四五六日天])|下个?${WEEK}`,
  timerSubjects: '洗衣机|烘干机|烤箱|煮?(?:面条?|鸡?蛋|饺子)|泡茶',
  clockOffsets: '(?<!提)前DURATION|(?<!出)差(?:DURATION|一刻)',
  unresolvedDates: `昨[天晚日]|前天|(?<![早晚马])上个?${WEEK}|下下个?${WEEK}|下个?月|周末|月底`,
  dayOfMonth: String.raw`\d{1,2}[号日](?![线楼门房厅])`,
  otherNumerals: `(?<!${WEEK})[百零两一二三四五六七八九]$`,
  unreadMinutes: String.raw`过[\d一二两三四五六七八九十](?![个道])|五(?![楼号层个人道])`,
  fillers: '在|于|的|这个?|本',
  rangeSeparator: '到|至',
  zonePhrases: ['PLACE时间'],
  zones: {
    北京时间: 'Asia/Shanghai',
    '美东时间|美国东部时间': 'America/New_York',
    '美西时间|太平洋时间': 'America/Los_Angeles',
  },
  labels: '房间|航班|版本|比分|第',
  quantities: '元|块|个|位|人|号[线楼门房厅]|室',
  ignored:
    '(?<![午晨早晚上天日号十一二三四五六])一点(?![半钟\\d])|(?:早上|下午|晚上)好|' + COUNTED_POINTS,
  changeWords: '改|推迟|延期|调整|提前到',
  supersededPrefix: '原定于?|原计划|不是',
  replacementPrefix: '[改迟整前期][到为至在]',
  cancellationWords: '已取消|取消了',
  pastEventWords: '已于.{0,20}(?:签收|送达|扣款)|已(?:签收|送达|扣款)|消费[0-9.]+元',
  secondaryCues: '到达|抵达|登机|营业|截止|入场|签到',
  headerLines: '发件人|收件人|发送时间',
  subjectLabel: '(?:会议)?主题|提醒',
  greetings: '您好|你好|尊敬的|亲爱的',
  commandPrefix: '请?提醒我',
  andHalf: '个?半',
  openingHours: '周一[至到]周[五六日]|营业时间',
};
