import {DOTTED_RING} from '@huelark/core/theme/drawings';

import Drawing from './Drawing';

export default function DottedRingIcon({size = 24}) {
  return <Drawing drawing={DOTTED_RING} height={size} width={size} />;
}
