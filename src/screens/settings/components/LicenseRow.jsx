import { faArrowUpRightFromSquare } from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { linkOpenRequested } from '../../../store/alert/actions';

/** One licence, with a sheet that lists the components under it. `id` is an SPDX identifier. */
export function LicenseRow({ id, components }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListRow
        title={id}
        value={t('settings.about.componentCount', { count: components.length })}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet isVisible={isSheetVisible} title={id} onClose={() => setIsSheetVisible(false)}>
        <Button
          label={t('settings.about.readLicense')}
          icon={faArrowUpRightFromSquare}
          variant="secondary"
          size="medium"
          onPress={() => dispatch(linkOpenRequested(`https://spdx.org/licenses/${id}.html`))}
        />
        {components.map(({ name, copyright }) => (
          <View key={name} accessible className="pt-4">
            <AppText size="row" weight="medium">
              {name}
            </AppText>
            {copyright && (
              <AppText size="caption" color="textMuted">
                {copyright}
              </AppText>
            )}
          </View>
        ))}
      </BottomSheet>
    </>
  );
}
