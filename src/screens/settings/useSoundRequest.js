import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { noticePosted } from '../../store/notices/slice';
import { getSoundErrorKey } from '../../utils/soundFormat';

/** Returns a function that dispatches a request and posts its error, or else `successNotice`. */
export function useSoundRequest() {
  const dispatch = useDispatch();
  return useCallback(
    async (request, successNotice) => {
      const { error } = await dispatch(request);
      if (error) {
        dispatch(noticePosted({ key: getSoundErrorKey(error), tone: 'error' }));
      } else if (successNotice) {
        dispatch(noticePosted({ ...successNotice, tone: 'success' }));
      }
    },
    [dispatch],
  );
}
