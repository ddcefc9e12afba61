import {createContext, use} from 'react';

export const ToastContext = createContext(null);

/** Returns `showToast({message, actionLabel?, onAction?})`. */
export default function useShowToast() {
  return use(ToastContext);
}
