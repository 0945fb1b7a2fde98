import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { StyleSheet, View } from 'react-native';
import { SHADOW } from '../constants/designTokens';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { PressableSurface } from './PressableSurface';

/** Without `actions` (`[{ label, onPress }]`), touches pass through to the control below. */
export function ToastCard({ message, isError, isVisible, actions }) {
  const hasActions = actions.length > 0;
  const isStacked = useIsCompactLayout() && actions.length > 1;
  return (
    <View
      aria-hidden={!isVisible}
      className={`mx-4 self-stretch rounded-field bg-toast ${isStacked ? 'pt-1' : 'flex-row items-center'} ${hasActions ? 'px-2' : 'gap-1 px-3 py-1'}`}
      style={hasActions ? SHADOW.floating : styles.passThrough}
    >
      {!hasActions && (
        <IconTile
          icon={isError ? faTriangleExclamation : faCheck}
          tone={isError ? 'onDanger' : 'solid'}
        />
      )}
      <View className={`justify-center p-2 ${isStacked ? 'pb-0' : 'min-h-12 flex-1'}`}>
        <AppText size="label" weight="medium" color="white">
          {message}
        </AppText>
      </View>
      <View className="flex-row flex-wrap justify-end">
        {actions.map(({ label, onPress }) => (
          <PressableSurface
            key={label}
            accessibilityLabel={label}
            tabIndex={isVisible ? 0 : -1}
            onPress={onPress}
            className="min-h-12 min-w-12 items-center justify-center px-2"
          >
            <AppText size="label" weight="bold" color="toastAction">
              {label}
            </AppText>
          </PressableSurface>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ passThrough: { ...SHADOW.floating, pointerEvents: 'none' } });
