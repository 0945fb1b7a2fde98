import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { useTimeFormat, useTodayKey } from '../../../context/TimeFormatContext';
import { isSkippedTime } from '../../../domain/editor/formTime';
import { getUtcOffsetMinutes } from '../../../utils/zonedTime';

/** Shows the actual fire time if daylight saving skips `time` or the device zone differs from it. */
export function TimeNotes({ time }) {
  const { t } = useTranslation();
  const { timeZone: deviceTimeZone, formatClockTime, formatDayAndTime } = useTimeFormat();
  const todayKey = useTodayKey();
  const { fireAt, timeZone } = time;
  const differsFromDevice =
    timeZone !== deviceTimeZone &&
    getUtcOffsetMinutes(fireAt, timeZone) !== getUtcOffsetMinutes(fireAt, deviceTimeZone);

  return (
    <>
      {isSkippedTime(time) && (
        <AppText size="label" color="warningText" className="pb-3">
          {t('editor.status.skippedTime', { time: formatClockTime(fireAt, timeZone) })}
        </AppText>
      )}
      {differsFromDevice && (
        <AppText size="label" color="textSecondary" className="pb-3">
          {t('editor.status.deviceTime', { time: formatDayAndTime(fireAt, todayKey) })}
        </AppText>
      )}
    </>
  );
}
