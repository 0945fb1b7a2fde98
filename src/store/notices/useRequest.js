import { useCallback, useState } from 'react';
import { useDispatch } from 'react-redux';
import { createErrorNotice, noticePosted } from './slice';

/** `sendRequest(request, successNotice?)` dispatches a request and reports its result in a toast. */
export function useRequest() {
  const dispatch = useDispatch();
  const [isPending, setIsPending] = useState(false);

  const sendRequest = useCallback(
    async (request, successNotice) => {
      setIsPending(true);
      const { error } = await dispatch(request);
      setIsPending(false);
      if (error) {
        dispatch(createErrorNotice(error));
      } else if (successNotice) {
        dispatch(noticePosted({ ...successNotice, tone: 'success' }));
      }
    },
    [dispatch],
  );

  return { sendRequest, isPending };
}
