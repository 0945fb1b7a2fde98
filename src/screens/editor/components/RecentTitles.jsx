import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSelector } from 'react-redux';
import { Chip } from '../../../components/Chip';
import { selectRecentTitles } from '../../../store/recents/selectors';

export function RecentTitles({ onSelect }) {
  const { t } = useTranslation();
  const titles = useSelector(selectRecentTitles);
  if (titles.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      // The vertical padding holds the hit slop of the chips, which a ScrollView would clip.
      className="-mx-5 -my-1"
      contentContainerClassName="gap-2 px-5 py-1"
    >
      {titles.map(title => (
        <Chip
          key={title}
          icon={faClockRotateLeft}
          label={title}
          accessibilityLabel={t('editor.recentTitle', { title })}
          className="max-w-48"
          onPress={() => onSelect(title)}
        />
      ))}
    </ScrollView>
  );
}
