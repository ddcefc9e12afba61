import {useEffect, useRef} from 'react';

/** Focuses the page's heading when a change of `viewKey` has removed the focused control. */
export default function useFocusRecovery(viewKey) {
  const previousKeyRef = useRef(viewKey);

  useEffect(() => {
    const hasChanged = viewKey !== previousKeyRef.current;
    previousKeyRef.current = viewKey;
    if (hasChanged && document.activeElement === document.body) {
      const main = document.querySelector('main');
      const target = main.querySelector('h1') ?? main;
      target.tabIndex = -1;
      target.focus({preventScroll: true});
    }
  }, [viewKey]);
}
