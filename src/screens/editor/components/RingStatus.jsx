import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { useClockValue } from '../../../context/ClockContext';
import { validateFireTime } from '../../../domain/alarms/validation';
import { formatTimeSpan } from '../../../utils/timeSpanFormat';

/** The live countdown, or the reason why the alarm would not ring at `fireAt`. */
export function RingStatus({ fireAt, isTimeChanged }) {
  const { t } = useTranslation();
  const statusCode = useClockValue(now => {
    if (isTimeChanged) {
      return validateFireTime(fireAt, now);
    }
    return fireAt <= now ? 'finished' : null;
  });
  const span = useClockValue(now => formatTimeSpan(fireAt - now));

  return (
    <AppText size="label" weight="bold" color={statusCode ? 'warningText' : 'primary'}>
      {statusCode ? t(`editor.status.${statusCode}`) : t('editor.status.ringsIn', { span })}
    </AppText>
  );
}
