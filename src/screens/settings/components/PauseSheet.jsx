import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { DatePicker } from '../../../components/datePicker/DatePicker';
import { FieldError } from '../../../components/FieldError';
import { LIMITED_FONT_SCALE } from '../../../constants/designTokens';
import { useTimeFormat, useTodayKey } from '../../../context/TimeFormatContext';
import { pauseChangeRequested } from '../../../store/calendars/actions';
import { addDaysToDateKey } from '../../../utils/zonedTime';
import { useSheetRequest } from '../useSheetRequest';

const DEFAULT_PAUSE_DAYS = 7;

/** `resumeDateKey` is the end of the current pause, or null. */
export function PauseSheet({ resumeDateKey, onClose }) {
  const { t } = useTranslation();
  const { timeZone, formatDateKey } = useTimeFormat();
  const todayKey = useTodayKey();
  const [dateKey, setDateKey] = useState(
    resumeDateKey ?? addDaysToDateKey(todayKey, DEFAULT_PAUSE_DAYS),
  );
  const { sendRequest, isPending, errorText } = useSheetRequest(onClose);

  const renderButton = (label, requestedDateKey, variant) => (
    <Button
      label={label}
      variant={variant}
      isDisabled={isPending}
      className="grow"
      onPress={() => sendRequest(pauseChangeRequested(requestedDateKey))}
    />
  );

  return (
    <BottomSheet
      isVisible
      title={t('sync.pause.sheetTitle')}
      onClose={onClose}
      footer={
        <>
          <AppText
            size="label"
            weight="bold"
            color="primary"
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          >
            {t('sync.pause.ringsAgain', { date: formatDateKey(dateKey) })}
          </AppText>
          <FieldError message={errorText} />
          <View className="flex-row flex-wrap gap-2">
            {resumeDateKey && renderButton(t('sync.pause.resume'), null, 'secondary')}
            {renderButton(t(resumeDateKey ? 'sync.pause.save' : 'sync.pause.confirm'), dateKey)}
          </View>
        </>
      }
    >
      <AppText size="label" color="textSecondary">
        {t('sync.pause.intro')}
      </AppText>
      <DatePicker
        selectedDateKey={dateKey}
        minDateKey={addDaysToDateKey(todayKey, 1)}
        timeZone={timeZone}
        onSelect={setDateKey}
      />
    </BottomSheet>
  );
}
