import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faExpand } from '@fortawesome/free-solid-svg-icons/faExpand';
import { faLink } from '@fortawesome/free-solid-svg-icons/faLink';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { BrandMark } from '../../components/BrandMark';
import { Button } from '../../components/Button';
import { GradientFill } from '../../components/GradientFill';
import { IconTile } from '../../components/IconTile';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { selectCapabilities } from '../../store/device/selectors';
import { onboardingCompleted } from '../../store/settings/actions';
import { useRequest } from '../../store/notices/useRequest';
import { ClockDial } from './components/ClockDial';
import { PhoneIllustration } from './components/PhoneIllustration';

const BACKGROUND_COLORS = ['alertTop', 'alertMiddle', 'alertMiddle'];
const DIAL_DIAMETER = 348;
const MIN_HEIGHT_FOR_ILLUSTRATION = 780;

function FeatureRow({ icon, text }) {
  return (
    <View className="flex-row items-center gap-3">
      <IconTile icon={icon} tone="onDark" />
      <AppText color="white" className="flex-1">
        {text}
      </AppText>
    </View>
  );
}

export function OnboardingScreen() {
  const { t } = useTranslation();
  const { showsFullScreen, ringsInSilentMode } = useSelector(selectCapabilities);
  const { sendRequest, isPending } = useRequest();
  const { height, fontScale } = useWindowDimensions();
  const isIllustrationVisible = height / Math.max(fontScale, 1) >= MIN_HEIGHT_FOR_ILLUSTRATION;
  const { top } = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const completeOnboarding = shouldRequestPermission =>
    sendRequest(onboardingCompleted({ shouldRequestPermission }));

  return (
    <View className="flex-1 bg-alert-middle" style={{ paddingTop: top, paddingBottom }}>
      <StatusBar barStyle="light-content" />
      <GradientFill colors={BACKGROUND_COLORS} />
      <ScrollView contentContainerClassName="grow">
        <View className="grow items-center justify-center py-3">
          {isIllustrationVisible ? (
            <ClockDial diameter={DIAL_DIAMETER}>
              <PhoneIllustration showsFullScreen={showsFullScreen} />
            </ClockDial>
          ) : (
            <BrandMark size={72} color="white" dotColor="accent" />
          )}
        </View>
        <View className="gap-3 px-6 pb-4">
          <AppText
            role="heading"
            size={isIllustrationVisible ? 'hero' : 'display'}
            weight="bold"
            color="white"
            isTight
            className="pb-1"
          >
            {t('onboarding.title')}
          </AppText>
          {showsFullScreen && ringsInSilentMode ? (
            <FeatureRow icon={faExpand} text={t('onboarding.points.fullScreenAndSilent')} />
          ) : (
            <FeatureRow icon={faBell} text={t('onboarding.points.notification')} />
          )}
          <FeatureRow icon={faLink} text={t('onboarding.points.link')} />
          <FeatureRow icon={faLock} text={t('onboarding.points.privacy')} />
        </View>
      </ScrollView>
      <View className="gap-1 px-5 pt-2">
        <Button
          label={t('onboarding.allow')}
          variant="whiteOnDark"
          isLoading={isPending}
          onPress={() => completeOnboarding(true)}
        />
        <Button
          label={t('onboarding.skip')}
          variant="plainOnDark"
          size="medium"
          onPress={() => completeOnboarding(false)}
        />
      </View>
    </View>
  );
}
