import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SHADOW } from '../constants/designTokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { ModalLayer } from './ModalLayer';
import { TONES } from './tones';

/** `children` go between the message and the buttons, for example a TextField. */
export function ConfirmDialog({
  isVisible,
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
  onDismiss,
  children,
}) {
  const { t } = useTranslation();
  const { background, color } = isDestructive ? TONES.danger : TONES.primary;
  return (
    <ModalLayer
      isVisible={isVisible}
      title={title}
      onClose={onCancel}
      onDismiss={onDismiss}
      className="items-center justify-center px-6 py-12"
    >
      <View
        className="w-full max-w-dialog shrink rounded-sheet border border-card-outline bg-card"
        style={SHADOW.floating}
      >
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-2 p-6">
          {icon && (
            <View
              className={`mb-2 h-14 w-14 items-center justify-center self-center rounded-full ${background}`}
            >
              <Icon icon={icon} size={22} color={color} />
            </View>
          )}
          <AppText role="heading" size="title" weight="bold" className="text-center">
            {title}
          </AppText>
          {message ? (
            <AppText size="row" color="textSecondary" className="text-center">
              {message}
            </AppText>
          ) : null}
          {children}
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            size="medium"
            className="mt-4"
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="neutral"
            size="medium"
            onPress={onCancel}
          />
        </ScrollView>
      </View>
    </ModalLayer>
  );
}
