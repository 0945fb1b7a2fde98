import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { ListRow } from '../../../components/ListRow';

function LicenseNotice({ components, paragraphs }) {
  return (
    <View className="gap-3 pb-5">
      {components.map(({ name, copyright }) => (
        <View key={name + copyright} accessible>
          <AppText size="row" weight="medium">
            {name}
          </AppText>
          {copyright ? (
            <AppText size="caption" color="textMuted">
              {copyright}
            </AppText>
          ) : null}
        </View>
      ))}
      <View className="gap-2 rounded-field bg-card-secondary p-4">
        {paragraphs.map((paragraph, index) => (
          <AppText key={index} size="caption" color="textSecondary">
            {paragraph}
          </AppText>
        ))}
      </View>
    </View>
  );
}

/** One licence, with a sheet of its components and their notices. `id` is an SPDX identifier. */
export function LicenseRow({ id, notices }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const count = notices.flatMap(notice => notice.components).length;
  return (
    <>
      <ListRow
        title={id}
        value={t('settings.about.componentCount', { count })}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet isVisible={isSheetVisible} title={id} onClose={() => setIsSheetVisible(false)}>
        {notices.map((notice, index) => (
          <LicenseNotice key={index} {...notice} />
        ))}
      </BottomSheet>
    </>
  );
}
