import {selectCurrentSearch} from '@huelark/core/history/selectors';
import {useSelector} from 'react-redux';

import ColorForm from './ColorForm';
import ColorSliders from './ColorSliders';
import ColorWheel from './ColorWheel';
import PhotoTab from './PhotoTab';
import styles from './PickColorPage.module.css';
import usePickedColor from './usePickedColor';
import Page from '../../components/Page';
import SegmentedControl from '../../components/SegmentedControl';
import useRetainedState from '../../navigation/useRetainedState';

const DEFAULT_COLOR = '#3366CC';
const TABS = [
  {slug: 'wheel', name: 'Wheel'},
  {slug: 'photo', name: 'Photo'},
];

export default function PickColorPage() {
  const search = useSelector(selectCurrentSearch);
  const pickedColor = usePickedColor(search?.colors[0] ?? DEFAULT_COLOR);
  const [tab, setTab] = useRetainedState('pickColorTab', 'wheel');
  const {colorHex, hsv, changeHsv, changeHexText} = pickedColor;

  return (
    <Page title="Pick a color">
      <div className={styles.columns}>
        <div className={styles.picker}>
          <SegmentedControl
            label="Color source"
            onChange={setTab}
            options={TABS}
            value={tab}
          />
          {tab === 'wheel' ? (
            <div>
              <ColorWheel hsv={hsv} onChange={changeHsv} />
              <ColorSliders hsv={hsv} onChange={changeHsv} />
            </div>
          ) : (
            <PhotoTab colorHex={colorHex} onPick={changeHexText} />
          )}
        </div>
        <ColorForm pickedColor={pickedColor} />
      </div>
    </Page>
  );
}
