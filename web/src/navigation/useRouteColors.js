import {parseShareUrl} from '@huelark/core/links/shareLink';
import {useMemo} from 'react';
import {useLocation} from 'wouter';

/** Returns the colors of a valid `/c/HEX-HEX` location, or null. */
export default function useRouteColors() {
  const [path] = useLocation();
  return useMemo(() => parseShareUrl(path), [path]);
}
