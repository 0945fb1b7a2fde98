import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { View } from 'react-native';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { useHasRoomForIcons } from '../hooks/useHasRoomForIcons';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { PressableSurface } from './PressableSurface';

const ROW_CLASS = 'min-h-14 flex-row items-center gap-3 py-2.5';

/** `value` moves below a `title` that leaves too little width for it. */
function RowText({ title, subtitle, value }) {
  const hasLargeText = useHasLargeText();
  const layoutClass = hasLargeText ? '' : 'flex-row flex-wrap items-center gap-x-3';
  return (
    <View className={`flex-1 ${layoutClass}`}>
      <View className={subtitle && !hasLargeText ? 'flex-1' : 'max-w-full grow'}>
        <AppText size="row" weight="medium" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText size="label" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText size="label" color="textSecondary" numberOfLines={2} className="max-w-full">
          {value}
        </AppText>
      ) : null}
    </View>
  );
}

/**
 * One accessibility element, read as "title, subtitle, value". `leading` replaces the icon tile and
 * `trailing` the chevron; neither may be a control. Other props go to the pressable.
 */
export function ListRow({
  icon,
  tone,
  leading,
  title,
  subtitle,
  value,
  trailing,
  onPress,
  accessibilityLabel = [title, subtitle, value].filter(Boolean).join(', '),
  ...pressableProps
}) {
  const hasRoomForIcons = useHasRoomForIcons();
  const chevron = onPress ? <Icon icon={faChevronRight} size={12} color="textMuted" /> : null;
  const content = (
    <>
      {hasRoomForIcons && (icon ? <IconTile icon={icon} tone={tone} /> : leading)}
      <RowText {...{ title, subtitle, value }} />
      {trailing === undefined ? chevron : trailing}
    </>
  );

  if (!onPress) {
    return (
      <View accessible role="group" aria-label={accessibilityLabel} className={ROW_CLASS}>
        {content}
      </View>
    );
  }
  return (
    <PressableSurface
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      className={ROW_CLASS}
      {...pressableProps}
    >
      {content}
    </PressableSurface>
  );
}
