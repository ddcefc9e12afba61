import {
  PICKER_TABS,
  selectInitialPickerHex,
} from '@huelark/core/picker/controls';
import usePickedColor from '@huelark/core/picker/usePickedColor';
import {useSelector} from 'react-redux';

import ColorForm from './ColorForm';
import ColorSliders from './ColorSliders';
import ColorWheel from './ColorWheel';
import PhotoTab from './PhotoTab';
import styles from './PickColorPage.module.css';
import Page from '../../components/Page';
import SegmentedControl from '../../components/SegmentedControl';
import useRetainedState from '../../navigation/useRetainedState';

export default function PickColorPage() {
  const pickedColor = usePickedColor(useSelector(selectInitialPickerHex));
  const [tab, setTab] = useRetainedState('pickColorTab', 'wheel');
  const [photo, setPhoto] = useRetainedState('pickColorPhoto', null);
  const {colorHex, hsv, changeHsv, changeHexText} = pickedColor;

  return (
    <Page title="Pick a color">
      <div
        className={styles.columns}
        data-photo-missing={tab === 'photo' && !photo}>
        <div className={styles.picker}>
          <SegmentedControl
            label="Color source"
            onChange={setTab}
            options={PICKER_TABS}
            value={tab}
          />
          {tab === 'wheel' ? (
            <div>
              <ColorWheel hsv={hsv} onChange={changeHsv} />
              <ColorSliders hsv={hsv} onChange={changeHsv} />
            </div>
          ) : (
            <PhotoTab
              colorHex={colorHex}
              onPhotoChange={setPhoto}
              onPick={changeHexText}
              photo={photo}
            />
          )}
        </div>
        <ColorForm pickedColor={pickedColor} />
      </div>
    </Page>
  );
}
