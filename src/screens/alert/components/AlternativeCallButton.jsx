import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/Button';
import { TouchDelay } from '../../../components/TouchDelay';
import { ICON_BY_LINK_KIND } from '../../../constants/iconMaps';
import { describeLink } from '../../../domain/links/description';
import { alarmActionRequested } from '../../../store/alert/actions';

/** Opens the second call of an event that has two. */
export function AlternativeCallButton({ alarm }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const link = alarm.alternativeLink;
  return (
    <TouchDelay className="max-w-full">
      <Button
        label={t('alert.openAlternative', { service: describeLink(link).label })}
        icon={ICON_BY_LINK_KIND.video}
        variant="plainOnDark"
        size="medium"
        className="bg-highlight"
        onPress={() => dispatch(alarmActionRequested({ kind: 'open', alarm, link }))}
      />
    </TouchDelay>
  );
}
