import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { DeleteAlarmDialog } from '../../components/DeleteAlarmDialog';
import { AlarmFields } from './components/AlarmFields';
import { EditorLayout } from './components/EditorLayout';
import { FormScrollView } from './components/FormScrollView';
import { useAlarmForm } from './useAlarmForm';
import { useConfirmation } from './useConfirmation';
import { useEditorExit } from './useEditorExit';
import { useEditorRequests } from './useEditorRequests';
import { useFieldErrors } from './useFieldErrors';
import { useFieldScrolling } from './useFieldScrolling';

export function EditorScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation();
  const alarmForm = useAlarmForm(params);
  const { payload } = alarmForm;
  const { isNew, title, source } = alarmForm.state.initialForm;
  const fieldScrolling = useFieldScrolling();
  const { errorMessages, setErrorsToReveal } = useFieldErrors(alarmForm.errors, fieldScrolling);
  const { status, errorCode, saveAlarm, deleteAlarm } = useEditorRequests(payload, showSaveErrors);
  const discardDialogProps = useEditorExit({
    hasChanges: payload.changedFields.length > 0,
    status,
    shouldShowList: isNew && !source,
  });
  const deleteConfirmation = useConfirmation();

  function showSaveErrors(fieldErrors) {
    alarmForm.setSaveErrors(fieldErrors);
    setErrorsToReveal(fieldErrors);
  }

  return (
    <EditorLayout
      title={isNew ? t('common.newAlarm') : t('editor.editAlarm')}
      onClose={() => navigation.goBack()}
      footer={
        <>
          {errorCode && <Banner tone="danger" message={t(`common.errors.${errorCode}`)} />}
          <Button label={t('editor.save')} isLoading={status !== 'idle'} onPress={saveAlarm} />
        </>
      }
    >
      <FormScrollView fieldScrolling={fieldScrolling}>
        <AlarmFields
          alarmForm={alarmForm}
          draft={params.draft}
          errorMessages={errorMessages}
          fieldRefs={fieldScrolling.fieldRefs}
        />
        {!isNew && (
          <Button
            label={t('editor.delete')}
            icon={faTrash}
            variant="plainDanger"
            size="medium"
            isDisabled={status !== 'idle'}
            onPress={() => deleteConfirmation.requestConfirmation(deleteAlarm)}
          />
        )}
      </FormScrollView>
      <DeleteAlarmDialog
        alarm={{ title, source: source?.source }}
        {...deleteConfirmation.dialogProps}
      />
      <ConfirmDialog
        isDestructive
        icon={faPen}
        title={t('editor.discard.title')}
        message={t('editor.discard.message')}
        confirmLabel={t('editor.discard.confirm')}
        cancelLabel={t('editor.discard.cancel')}
        {...discardDialogProps}
      />
    </EditorLayout>
  );
}
