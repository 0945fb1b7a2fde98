import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

/** Calls `onSuccess` after a request. A sheet covers the toast, so it shows `errorText` itself. */
export function useSheetRequest(onSuccess) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [{ isPending, errorCode }, setProgress] = useState({ isPending: false });

  async function sendRequest(request) {
    setProgress({ isPending: true });
    const { error } = await dispatch(request);
    setProgress({ isPending: false, errorCode: error });
    if (!error) {
      onSuccess();
    }
  }

  return { sendRequest, isPending, errorText: errorCode && t(`common.errors.${errorCode}`) };
}
