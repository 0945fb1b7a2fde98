import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PressableSurface } from '../../../components/PressableSurface';
import { useTimeFormat } from '../../../context/TimeFormatContext';
import { usePressFeedback } from '../../../hooks/usePressFeedback';
import { formatSummary } from '../rowText';

/**
 * The part of a row that opens the Editor. A screen reader gets the summary of `row`, and Delete as
 * an accessibility action. The button overlays `children`, because the label of a button must
 * repeat all text inside it (WCAG 2.5.3).
 */
export function AlarmSummaryButton({ onEdit, onDelete, className, children, ...row }) {
  const { t } = useTranslation();
  const timeFormat = useTimeFormat();
  const { pressedStyle, pressHandlers } = usePressFeedback();
  return (
    <View>
      <View aria-hidden className={className} style={pressedStyle}>
        {children}
      </View>
      <PressableSurface
        accessibilityLabel={formatSummary(row, timeFormat)}
        accessibilityHint={t('alarms.actions.editHint')}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={() => onDelete(row.alarm)}
        onPress={() => onEdit(row.alarm)}
        className="absolute inset-0 rounded-card"
        {...pressHandlers}
      />
    </View>
  );
}
