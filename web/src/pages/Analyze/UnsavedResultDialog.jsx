import {UNSAVED_RESULT_TEXT} from '@huelark/core/analysis/text';

import styles from './UnsavedResultDialog.module.css';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import PaletteStrip from '../../components/PaletteStrip';

export default function UnsavedResultDialog({
  palette,
  onSave,
  onDiscard,
  onClose,
}) {
  return (
    <Dialog onClose={onClose} title={UNSAVED_RESULT_TEXT.title}>
      <p className="secondary">{UNSAVED_RESULT_TEXT.message}</p>
      <div className={styles.strip}>
        <PaletteStrip colors={palette} />
      </div>
      <Button onClick={onSave}>Save to Profiles</Button>
      <Button onClick={onDiscard} variant="secondary">
        Discard
      </Button>
    </Dialog>
  );
}
