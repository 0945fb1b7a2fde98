import { faRightLeft } from '@fortawesome/free-solid-svg-icons/faRightLeft';
import { faWandMagicSparkles } from '@fortawesome/free-solid-svg-icons/faWandMagicSparkles';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { useTimeFormat } from '../../../context/TimeFormatContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { isolateLeadingText } from '../../../localization/i18n';
import { useFormTimeText } from '../useFormTimeText';
import { InfoBar } from './InfoBar';

/** The `title` and `time` that the typed line will be saved as. */
export function RecognizedEntry({ title, time, alternativeTime, onPickAlternative, onReject }) {
  const { t } = useTranslation();
  const { formatClockTime } = useTimeFormat();
  const timeText = useFormTimeText()(time);
  useAnnouncement(timeText);

  return (
    <>
      <InfoBar
        icon={faWandMagicSparkles}
        trailing={
          <IconButton
            icon={faXmark}
            variant="primary"
            size="small"
            accessibilityLabel={t('editor.entry.reject')}
            className="-me-2"
            onPress={onReject}
          />
        }
      >
        <AppText size="label" weight="bold" color="primary">
          {isolateLeadingText(title)}
        </AppText>
        {` · ${timeText}`}
      </InfoBar>
      {alternativeTime !== null && (
        <Chip
          icon={faRightLeft}
          label={t('editor.entry.alternative', {
            time: formatClockTime(alternativeTime, time.timeZone),
          })}
          className="self-start"
          onPress={onPickAlternative}
        />
      )}
    </>
  );
}
