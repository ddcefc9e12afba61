import {analysisReset} from '@huelark/core/analysis/slice';
import {getResultHeadings, WARNINGS_TITLE} from '@huelark/core/analysis/text';
import {
  selectIsAnalysisSaved,
  shopAnalysis,
} from '@huelark/core/analysis/thunks';
import {listWarningMessages} from '@huelark/core/analysis/warnings';
import {getColorName} from '@huelark/core/color/names';
import {Check, Info} from 'lucide-react';
import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import AdjustDialog from './AdjustDialog';
import styles from './AnalysisResult.module.css';
import SeasonCard from './SeasonCard';
import ShadeGrid from './ShadeGrid';
import layout from './TwoColumns.module.css';
import UnsavedResultDialog from './UnsavedResultDialog';
import useSaveResult from '../../analysis/useSaveResult';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import useShowSearch from '../../navigation/useShowSearch';

export default function AnalysisResult({result, person}) {
  const dispatch = useDispatch();
  const isSaved = useSelector(selectIsAnalysisSaved);
  const showSearch = useShowSearch();
  const {saveResult, replaceDialog} = useSaveResult(person);
  const [isAdjusting, setIsAdjusting] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const {seasonCaption, paletteTitle} = getResultHeadings(person);
  const warningMessages = listWarningMessages(result.warnings);
  const resetAnalysis = () => dispatch(analysisReset());

  function saveAndReset() {
    setIsConfirming(false);
    if (saveResult()) {
      resetAnalysis();
    }
  }

  return (
    <div className={layout.columns}>
      <div>
        <SeasonCard
          caption={seasonCaption}
          onAdjust={() => setIsAdjusting(true)}
          result={result}
        />
        {warningMessages.length > 0 && (
          <Notice
            icon={Info}
            message={warningMessages.join(' ')}
            title={WARNINGS_TITLE}
          />
        )}
        <Button
          onClick={isSaved ? resetAnalysis : () => setIsConfirming(true)}
          variant="text">
          Try another photo
        </Button>
      </div>
      <div className={layout.column}>
        <h2>{paletteTitle}</h2>
        <ShadeGrid
          shades={result.palette.map(colorHex => ({
            colorHex,
            name: getColorName(colorHex),
          }))}
        />
        <div className={styles.actions}>
          <Button
            disabled={isSaved}
            onClick={() => saveResult()}
            variant="secondary">
            {isSaved && <Check size={18} />}
            {isSaved ? 'Saved' : 'Save'}
          </Button>
          <Button onClick={() => showSearch(shopAnalysis())}>
            Shop these colors
          </Button>
        </div>
      </div>
      {isAdjusting && <AdjustDialog onClose={() => setIsAdjusting(false)} />}
      {isConfirming && (
        <UnsavedResultDialog
          onClose={() => setIsConfirming(false)}
          onDiscard={resetAnalysis}
          onSave={saveAndReset}
          palette={result.palette}
        />
      )}
      {replaceDialog}
    </div>
  );
}
