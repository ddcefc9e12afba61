import {
  selectHasStorageError,
  STORAGE_ERROR_MESSAGE,
} from '@huelark/core/storage/slice';
import {useEffect} from 'react';
import {useSelector} from 'react-redux';

import useShowToast from '../components/useShowToast';

/** Tells the user each time that device storage starts failing. */
export default function useStorageNotice() {
  const hasStorageError = useSelector(selectHasStorageError);
  const showToast = useShowToast();

  useEffect(() => {
    if (hasStorageError) {
      showToast(STORAGE_ERROR_MESSAGE);
    }
  }, [hasStorageError, showToast]);
}
