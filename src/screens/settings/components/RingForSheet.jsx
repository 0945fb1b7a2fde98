import { Fragment, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { Divider } from '../../../components/Divider';
import { FieldError } from '../../../components/FieldError';
import { SectionHeading } from '../../../components/SectionHeading';
import { LIMITED_FONT_SCALE } from '../../../constants/designTokens';
import { useClockValue } from '../../../context/ClockContext';
import { useTimeFormat, useTodayKey } from '../../../context/TimeFormatContext';
import {
  RING_FOR_CHOICES,
  RING_OFFSETS,
  summarizeRingChoice,
} from '../../../domain/sync/ringChoices';
import { ringChoiceChangeRequested } from '../../../store/calendars/actions';
import { floorToMinute, getDateKey } from '../../../utils/zonedTime';
import { formatCalendarTitle, formatLeadTime } from '../calendarFormat';
import { useResumeDateKey } from '../useResumeDateKey';
import { useSheetRequest } from '../useSheetRequest';
import { useWeekEvents } from '../useWeekEvents';
import { RingForOption } from './RingForOption';

/** Maps each `ringFor` to its `{ count, next }`. It is empty without `events`. */
function useSummaries(events, ringOffset) {
  const { timeZone } = useTimeFormat();
  const now = useClockValue(floorToMinute);
  return useMemo(() => {
    const summarizeOption = ringFor =>
      summarizeRingChoice(events, { ringFor, ringOffset }, { now, timeZone });
    return new Map(events && RING_FOR_CHOICES.map(ringFor => [ringFor, summarizeOption(ringFor)]));
  }, [events, ringOffset, now, timeZone]);
}

function LeadTimeChips({ selectedOffset, onSelect }) {
  const { t } = useTranslation();
  const heading = t('sync.ringFor.leadTime');
  return (
    <>
      <SectionHeading title={heading} />
      <View role="radiogroup" aria-label={heading} className="flex-row flex-wrap gap-2">
        {RING_OFFSETS.map(offset => (
          <Chip
            key={offset}
            role="radio"
            label={formatLeadTime(offset)}
            isSelected={offset === selectedOffset}
            onPress={() => onSelect(offset)}
          />
        ))}
      </View>
    </>
  );
}

function NextAlarmText({ next }) {
  const { t } = useTranslation();
  const { timeZone, formatClockTime, formatDateKey } = useTimeFormat();
  const todayKey = useTodayKey();
  const resumeDateKey = useResumeDateKey();

  function formatText() {
    if (resumeDateKey) {
      return t('sync.pause.ringsAgain', { date: formatDateKey(resumeDateKey) });
    }
    if (!next) {
      return t('sync.ringFor.nothingNext');
    }
    const dateKey = getDateKey(next.fireAt, timeZone);
    return t(dateKey === todayKey ? 'sync.ringFor.nextToday' : 'sync.ringFor.nextOnDate', {
      title: next.title,
      date: formatDateKey(dateKey),
      time: formatClockTime(next.fireAt),
    });
  }

  const color = next && !resumeDateKey ? 'primary' : 'warningText';
  return (
    <AppText
      size="label"
      weight="bold"
      color={color}
      numberOfLines={2}
      maxFontSizeMultiplier={LIMITED_FONT_SCALE}
    >
      {formatText()}
    </AppText>
  );
}

/** Done stores the choice, so that trying an option schedules no alarm. */
export function RingForSheet({ calendar, onClose }) {
  const { t } = useTranslation();
  const { calendarId } = calendar;
  const [ringFor, setRingFor] = useState(calendar.ringFor);
  const [ringOffset, setRingOffset] = useState(calendar.ringOffset);
  const { events, hasFailed, readEvents } = useWeekEvents(calendarId);
  const summaries = useSummaries(events, ringOffset);
  const { sendRequest, isPending, errorText } = useSheetRequest(onClose);

  const saveChoice = () =>
    sendRequest(ringChoiceChangeRequested({ calendarId, ringFor, ringOffset }));
  const title = t('sync.ringFor.sheetTitle', { title: formatCalendarTitle(calendar) });

  return (
    <BottomSheet
      isVisible
      title={title}
      onClose={onClose}
      footer={
        <>
          {events && <NextAlarmText next={summaries.get(ringFor).next} />}
          <FieldError message={errorText} />
          <Button label={t('sync.ringFor.done')} isLoading={isPending} onPress={saveChoice} />
        </>
      }
    >
      {hasFailed && <Banner title={t('sync.ringFor.countFailed')} onPress={readEvents} />}
      <View role="radiogroup" aria-label={title}>
        {RING_FOR_CHOICES.map((choice, index) => (
          <Fragment key={choice}>
            {index > 0 && <Divider />}
            <RingForOption
              ringFor={choice}
              count={summaries.get(choice)?.count}
              isSelected={choice === ringFor}
              onSelect={() => setRingFor(choice)}
            />
          </Fragment>
        ))}
      </View>
      {ringFor !== 'alerts' && (
        <LeadTimeChips selectedOffset={ringOffset} onSelect={setRingOffset} />
      )}
    </BottomSheet>
  );
}
