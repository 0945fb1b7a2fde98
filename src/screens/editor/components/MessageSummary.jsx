import { faWandMagicSparkles } from '@fortawesome/free-solid-svg-icons/faWandMagicSparkles';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { MAX_NOTES_LENGTH } from '../../../constants/limits';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useFormTimeText } from '../useFormTimeText';
import { InfoBar } from './InfoBar';

/** Says where a pasted or shared `message` went, and offers the times in it. */
export function MessageSummary({ message: { times, isTruncated }, time, onPick }) {
  const { t } = useTranslation();
  const formatFormTime = useFormTimeText();
  const summary = [
    isTruncated
      ? t('editor.message.truncated', { count: MAX_NOTES_LENGTH })
      : t('editor.message.inNotes'),
    times.length > 0
      ? t('editor.message.timesFound', { count: times.length })
      : t('editor.message.noTime'),
  ].join(t('common.separators.sentences'));
  useAnnouncement(summary);

  return (
    <>
      <InfoBar icon={faWandMagicSparkles}>{summary}</InfoBar>
      {times.length > 0 && (
        <View
          role="radiogroup"
          aria-label={t('editor.message.times')}
          className="flex-row flex-wrap gap-2"
        >
          {times.map(choice => (
            <Chip
              key={choice.fireAt}
              role="radio"
              label={formatFormTime(choice)}
              isSelected={choice.fireAt === time.fireAt}
              className="max-w-full"
              onPress={() => onPick(choice)}
            />
          ))}
        </View>
      )}
    </>
  );
}
