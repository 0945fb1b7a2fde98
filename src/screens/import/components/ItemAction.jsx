import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { ROUTES } from '../../../constants/routes';
import { createImportDraft } from '../../../domain/import/items';
import { selectItemAlarmId } from '../../../store/import/selectors';

/** Opens the Editor with a draft of `item`, or with the alarm that it already has. */
export function ItemAction({ item, displayTitle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const alarmId = useSelector(state => selectItemAlarmId(state, item));

  return alarmId ? (
    <Button
      size="small"
      variant="plain"
      icon={faCircleCheck}
      label={t('import.added')}
      accessibilityLabel={t('import.addedLabel', { title: displayTitle })}
      onPress={() => navigation.navigate(ROUTES.editor, { alarmId })}
    />
  ) : (
    <Button
      size="small"
      variant="secondary"
      label={t('import.addAlarm')}
      accessibilityLabel={t('import.addAlarmLabel', { title: displayTitle })}
      onPress={() =>
        navigation.navigate(ROUTES.editor, {
          draft: createImportDraft(item, t('common.untitledEvent')),
        })
      }
    />
  );
}
