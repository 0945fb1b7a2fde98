import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Divider } from '../../../components/Divider';
import { TextField } from '../../../components/TextField';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useTimeFormat } from '../../../context/TimeFormatContext';
import { searchTimeZones } from '../../../domain/timeZones/search';
import { selectRecentTimeZones } from '../../../store/recents/selectors';
import { TimeZoneRow } from './TimeZoneRow';

function NoMatchMessage() {
  const { t } = useTranslation();
  useAnnouncement(t('editor.zone.noMatch'));
  return (
    <View className="items-center gap-1 py-10">
      <AppText weight="bold">{t('editor.zone.noMatch')}</AppText>
      <AppText size="row" color="textSecondary" className="text-center">
        {t('editor.zone.noMatchHint')}
      </AppText>
    </View>
  );
}

export function TimeZoneList({ time, onSelect }) {
  const { t } = useTranslation();
  const { timeZone: deviceTimeZone } = useTimeFormat();
  const recentTimeZones = useSelector(selectRecentTimeZones);
  const [query, setQuery] = useState('');
  const zones = useMemo(
    () => searchTimeZones(query, [deviceTimeZone, time.timeZone, ...recentTimeZones]),
    [query, deviceTimeZone, time.timeZone, recentTimeZones],
  );

  return (
    <>
      <TextField
        label={t('editor.zone.search')}
        placeholder={t('editor.zone.searchPlaceholder')}
        value={query}
        onChangeText={setQuery}
        autoFocus
        autoCorrect={false}
        enterKeyHint="search"
        clearButtonMode="while-editing"
        className="pb-2"
      />
      <FlatList
        // A new query starts at the top of its results.
        key={query}
        data={zones}
        keyExtractor={zone => zone.name}
        renderItem={({ item }) => (
          <TimeZoneRow zone={item} selectedTimeZone={time.timeZone} onSelect={onSelect} />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={NoMatchMessage}
        keyboardShouldPersistTaps="handled"
        // Each row creates an Intl formatter, which is slow on a phone.
        initialNumToRender={9}
        windowSize={3}
      />
    </>
  );
}
