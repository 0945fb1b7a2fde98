// The words of system and library errors that the log may hold. Add no word that describes a
// person's plans, because an error can quote an alarm's title or notes.
const WORDS = `
  a aborted access activity after alarm alarmkit alarmmanager alarms allocate allowed already an and
  app application are argument array assign at audio authorization authorized available background
  bad be because been before blocked boolean bundle busy but by calendar calendars can can't cancel
  canceled cancelled cannot caused channel closed code codec column completed concurrent constructor
  content context convert copy corrupt could couldn't create cursor data database date decode
  defined delete denial denied depth descriptor destroyed device did directory disabled disk does
  doesn't domain duration eacces eexist eio eisdir empty enoent enospc eperm erofs error event
  events exact exceeded exception exist exists expected expired export failed failure fetch field
  file files for foreground format found from full function future granted handle handler has have
  hold hook hooks id identifier illegal in index init initialized input insufficient intent internal
  interrupted invalid invoke is isn't it iterable json key large left length limit list load loaded
  locked malformed maximum memory method missing module more move ms must native needs never nil no
  not notification notifications null number object of on only open opening operation or out output
  parameter parse path pending permission permissions permitted picker player process property
  provider query range reached read read-only reading record reference registered rejected released
  reminder reminders remove render rendered request required requires resolve resource restricted
  result row schedule scheduled scheme security service session set settings share size sound source
  space stack start state status storage string such support supported system task than that the
  this thread time timed timeout timestamp to token too track transaction trigger type unable
  unauthorized unavailable undefined unexpected unknown unsupported update uri url valid value
  version view was while window with within without write writing you zone
`;

export const ERROR_VOCABULARY = new Set(WORDS.trim().split(/\s+/));
