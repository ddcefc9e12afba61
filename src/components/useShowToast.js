import {useContext} from 'react';

import {ShowToastContext} from './ToastProvider';

/** Returns `showToast(message, action)`; `action` is an optional `{label, onPress}`. */
export default function useShowToast() {
  return useContext(ShowToastContext);
}
