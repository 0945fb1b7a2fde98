import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SoundPicker } from '../../components/sounds/SoundPicker';
import { defaultSoundChangeRequested } from '../../store/soundLibrary/actions';
import { useSoundPicker } from '../../store/soundLibrary/hooks';
import { selectDefaultSound } from '../../store/sounds/selectors';
import { useRequest } from '../../store/notices/useRequest';
import { SettingsSubScreen } from './components/SettingsSubScreen';

export function DefaultSoundScreen() {
  const { t } = useTranslation();
  const { sendRequest } = useRequest();
  const defaultSound = useSelector(selectDefaultSound);
  const pickerProps = useSoundPicker(id => sendRequest(defaultSoundChangeRequested(id)));

  return (
    <SettingsSubScreen title={t('sounds.defaultSound.title')}>
      <ScreenScrollView>
        <AppText size="label" color="textSecondary" className="px-1">
          {t('sounds.defaultSound.intro')}
        </AppText>
        <SoundPicker selectedId={defaultSound.id} {...pickerProps} />
      </ScreenScrollView>
    </SettingsSubScreen>
  );
}
