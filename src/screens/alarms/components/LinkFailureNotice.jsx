import { faLinkSlash } from '@fortawesome/free-solid-svg-icons/faLinkSlash';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { responseFailureDismissed } from '../../../store/alert/actions';
import { alertLinkRetryRequested } from '../../../store/links/actions';

/** Offers again the link that Open on an alert could not open. */
export function LinkFailureNotice({ failure }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { title } = failure;
  return (
    <View className="mb-3 flex-row items-center gap-3 rounded-field bg-warning-tint py-3 pe-2 ps-4">
      <Icon icon={faLinkSlash} size={18} color="warningText" />
      <View accessible role="alert" className="flex-1 gap-0.5">
        <AppText size="label" weight="bold" color="warningText">
          {t('alarms.notices.linkFailed')}
        </AppText>
        <AppText size="label" color="warningText" numberOfLines={2}>
          {title}
        </AppText>
      </View>
      <Button
        label={t('alarms.actions.open')}
        accessibilityLabel={t('alarms.notices.linkRetryLabel', { title })}
        size="small"
        onPress={() => dispatch(alertLinkRetryRequested(failure))}
      />
      <IconButton
        icon={faXmark}
        variant="warning"
        size="small"
        accessibilityLabel={t('common.close')}
        onPress={() => dispatch(responseFailureDismissed())}
      />
    </View>
  );
}
