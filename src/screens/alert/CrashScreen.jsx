import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { AppText } from '../../components/AppText';
import { BrandMark } from '../../components/BrandMark';
import { Button } from '../../components/Button';
import { silenceAllRequested } from '../../store/alert/actions';

/** The error boundary's fallback. It reads no state, because that state may be what failed. */
export function CrashScreen({ onRetry }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  return (
    <View className="flex-1 bg-background-top px-5 py-14">
      <ScrollView contentContainerClassName="grow items-center justify-center gap-2">
        <BrandMark size={64} />
        <AppText role="heading" size="display" weight="bold" className="text-center">
          {t('alert.crash.title')}
        </AppText>
        <AppText color="textSecondary" className="text-center">
          {t('alert.crash.message')}
        </AppText>
      </ScrollView>
      <View className="gap-3 pt-4">
        <Button
          label={t('alert.stop')}
          variant="danger"
          onPress={() => dispatch(silenceAllRequested())}
        />
        <Button label={t('alert.crash.restart')} variant="secondary" onPress={onRetry} />
      </View>
    </View>
  );
}
