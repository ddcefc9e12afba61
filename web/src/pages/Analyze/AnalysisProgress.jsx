import {analysisReset} from '@huelark/core/analysis/slice';
import {describeProgress} from '@huelark/core/analysis/text';
import {useDispatch} from 'react-redux';

import styles from './AnalysisProgress.module.css';
import FaceRing from './FaceRing';
import Button from '../../components/Button';

export default function AnalysisProgress({job}) {
  const dispatch = useDispatch();
  const {title, message, percent} = describeProgress(job);

  return (
    <div className={styles.progress}>
      <FaceRing isSpinning />
      <h1 aria-live="polite">{title}</h1>
      <p className="secondary">{message}</p>
      <progress aria-label="Upload" max={100} value={percent} />
      <Button
        autoFocus
        onClick={() => dispatch(analysisReset())}
        variant="secondary">
        Cancel
      </Button>
    </div>
  );
}
