import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableSurface } from './PressableSurface';
import { TONES } from './tones';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useHasRoomForIcons } from '../hooks/useHasRoomForIcons';

/** A notice, and a button when it has `onPress`. A 'danger' banner is announced when it appears. */
export function Banner({
  title,
  message,
  icon = faTriangleExclamation,
  tone = 'warning',
  onPress,
  className = '',
}) {
  const { background, color } = TONES[tone];
  const hasRoomForIcons = useHasRoomForIcons();
  const summary = [title, message].filter(Boolean).join('. ');
  useAnnouncement(tone === 'danger' ? summary : null);

  const boxClass = `min-h-12 flex-row items-center gap-3 rounded-field px-4 py-3.5 ${background} ${className}`;
  const content = (
    <>
      {hasRoomForIcons && <Icon icon={icon} size={18} color={color} />}
      <View className="flex-1 gap-0.5">
        {title ? (
          <AppText size="label" weight="bold" color={color}>
            {title}
          </AppText>
        ) : null}
        {message ? (
          <AppText size="label" color={color}>
            {message}
          </AppText>
        ) : null}
      </View>
      {onPress && <Icon icon={faChevronRight} size={12} color={color} />}
    </>
  );

  return onPress ? (
    <PressableSurface accessibilityLabel={summary} onPress={onPress} className={boxClass}>
      {content}
    </PressableSurface>
  ) : (
    <View accessible role="alert" className={boxClass}>
      {content}
    </View>
  );
}
