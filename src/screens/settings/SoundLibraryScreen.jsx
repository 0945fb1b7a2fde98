import { faMusic } from '@fortawesome/free-solid-svg-icons/faMusic';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SoundImportError } from '../../components/sounds/SoundImportError';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { noticePosted } from '../../store/notices/slice';
import { useSoundImport } from '../../store/soundLibrary/hooks';
import { selectImportedSounds } from '../../store/sounds/selectors';
import { SettingsSubScreen } from './components/SettingsSubScreen';
import { SoundCardList } from './components/SoundCardList';

export function SoundLibraryScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const paddingBottom = useBottomPadding();
  const listRef = useRef(null);
  const sounds = useSelector(selectImportedSounds);
  const { errorCode, isBusy, isCopying, startImport } = useSoundImport(() => {
    // The newest sound is first.
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    dispatch(noticePosted({ key: 'sounds.library.added', tone: 'success' }));
  });

  return (
    <SettingsSubScreen title={t('sounds.library.title')}>
      {sounds.length > 0 ? (
        <SoundCardList sounds={sounds} listRef={listRef} />
      ) : (
        <ScreenScrollView>
          <EmptyState
            icon={faMusic}
            title={t('sounds.library.emptyTitle')}
            message={t('sounds.library.emptyMessage')}
            className="my-auto"
          />
        </ScreenScrollView>
      )}
      {sounds.length > 0 && <Divider />}
      <View className="gap-2 px-5 pt-3" style={{ paddingBottom }}>
        {errorCode ? (
          <SoundImportError errorCode={errorCode} />
        ) : (
          <AppText size="label" color="textSecondary" className="text-center">
            {t('sounds.limits')}
          </AppText>
        )}
        <Button
          label={t(isCopying ? 'sounds.adding' : 'sounds.add')}
          icon={faPlus}
          isLoading={isBusy}
          onPress={startImport}
        />
      </View>
    </SettingsSubScreen>
  );
}
