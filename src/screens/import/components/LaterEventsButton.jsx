import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { MAX_YEARS_AHEAD } from '../../../constants/limits';
import { MAX_PAGE_COUNT } from '../../../domain/import/items';
import { selectIsReadingLater } from '../../../store/import/selectors';
import { laterEventsRequested } from '../../../store/import/slice';

export function LaterEventsButton({ pageCount }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isReadingLater = useSelector(selectIsReadingLater);

  if (pageCount === MAX_PAGE_COUNT) {
    return (
      <AppText size="label" color="textSecondary" className="py-3 text-center">
        {t('import.noLaterEvents', { years: MAX_YEARS_AHEAD })}
      </AppText>
    );
  }
  return (
    <Button
      size="medium"
      variant="secondary"
      label={t('import.showLater')}
      isLoading={isReadingLater}
      onPress={() => dispatch(laterEventsRequested())}
    />
  );
}
