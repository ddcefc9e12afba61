import {ScanFace} from 'lucide-react';

import styles from './FaceRing.module.css';
import DottedRingIcon from '../../components/DottedRingIcon';

export default function FaceRing({isSpinning = false}) {
  return (
    <div className={styles.ring} data-spinning={isSpinning}>
      <DottedRingIcon size="100%" />
      <ScanFace size="34%" />
    </div>
  );
}
