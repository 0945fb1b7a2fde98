import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { PlayingBars } from './PlayingBars';

/** A sound's name above `detail`, or above the playing indicator while `isPlaying`. */
export function SoundSummary({ name, detail, isPlaying, isEmphasized = false }) {
  const { t } = useTranslation();
  return (
    <View className="flex-1">
      <AppText size="row" weight={isEmphasized ? 'bold' : 'medium'} numberOfLines={2}>
        {name}
      </AppText>
      {isPlaying ? (
        <View className="flex-row items-center gap-1.5">
          <PlayingBars />
          <AppText size="label" weight="medium" color="primary">
            {t('sounds.playing')}
          </AppText>
        </View>
      ) : (
        <AppText size="label" color="textMuted">
          {detail}
        </AppText>
      )}
    </View>
  );
}
