import { faPause } from '@fortawesome/free-solid-svg-icons/faPause';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { useTimeFormat } from '../../../context/TimeFormatContext';
import { selectEnabledCalendarCount } from '../../../store/calendars/selectors';
import { useResumeDateKey } from '../useResumeDateKey';
import { PauseSheet } from './PauseSheet';

export function PauseRow() {
  const { t } = useTranslation();
  const { formatDateKey } = useTimeFormat();
  const resumeDateKey = useResumeDateKey();
  const calendarCount = useSelector(selectEnabledCalendarCount);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (calendarCount === 0 && !resumeDateKey) {
    return null;
  }

  const stateProps = resumeDateKey
    ? { tone: 'warning', subtitle: t('sync.pause.until', { date: formatDateKey(resumeDateKey) }) }
    : { value: t('sync.pause.off') };
  return (
    <>
      <RowGroup className="mt-3">
        <ListRow
          icon={faPause}
          title={t('sync.pause.title')}
          onPress={() => setIsSheetVisible(true)}
          {...stateProps}
        />
      </RowGroup>
      {isSheetVisible && (
        <PauseSheet resumeDateKey={resumeDateKey} onClose={() => setIsSheetVisible(false)} />
      )}
    </>
  );
}
