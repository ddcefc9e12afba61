import {analysisStarted} from '@huelark/core/analysis/slice';
import {
  CONSENT_NOTE,
  INTRO_MESSAGE,
  INTRO_TITLES,
  LIGHTING_TIPS,
  OFFLINE_MESSAGE,
  SUBJECTS,
} from '@huelark/core/analysis/text';
import {selectIsOnline} from '@huelark/core/connectivity/slice';
import {MAX_LABEL_LENGTH} from '@huelark/core/profiles/thunks';
import {Check, Lock, WifiOff} from 'lucide-react';
import {useDispatch, useSelector} from 'react-redux';

import styles from './AnalysisForm.module.css';
import FaceRing from './FaceRing';
import layout from './TwoColumns.module.css';
import Notice from '../../components/Notice';
import PhotoSource from '../../components/PhotoSource';
import SegmentedControl from '../../components/SegmentedControl';
import TextField from '../../components/TextField';

export default function AnalysisForm({person, onPersonChange}) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);

  return (
    <div className={layout.columns}>
      <div className={styles.intro}>
        <FaceRing />
        <h1>{INTRO_TITLES[person.subject]}</h1>
        <p className="secondary">{INTRO_MESSAGE}</p>
      </div>
      <PhotoSource
        chooseVariant="primary"
        disabled={!isOnline}
        hasFaceGuide
        isSelfie={person.subject === 'self'}
        onPhoto={photo => dispatch(analysisStarted(photo))}>
        <div className={layout.column}>
          <SegmentedControl
            label="Who is it for?"
            onChange={subject => onPersonChange({...person, subject})}
            options={SUBJECTS}
            value={person.subject}
          />
          <TextField
            autoComplete="off"
            label="Name (optional)"
            maxLength={MAX_LABEL_LENGTH}
            onChange={event =>
              onPersonChange({...person, label: event.target.value})
            }
            placeholder="Shown in Profiles"
            value={person.label}
          />
          <ul aria-label="Photo tips" className={styles.tips}>
            {LIGHTING_TIPS.map(tip => (
              <li key={tip}>
                <Check size={18} />
                {tip}
              </li>
            ))}
          </ul>
          <p className={styles.consent}>
            <Lock size={18} />
            {CONSENT_NOTE}
          </p>
        </div>
        {!isOnline && (
          <Notice icon={WifiOff} message={OFFLINE_MESSAGE} title="Offline" />
        )}
      </PhotoSource>
    </div>
  );
}
