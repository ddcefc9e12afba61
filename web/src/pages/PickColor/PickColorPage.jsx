import {selectCurrentSearch} from '@huelark/core/history/selectors';
import {useState} from 'react';
import {useSelector} from 'react-redux';

import ColorForm from './ColorForm';
import ColorSliders from './ColorSliders';
import ColorWheel from './ColorWheel';
import PhotoTab from './PhotoTab';
import styles from './PickColorPage.module.css';
import usePickedColor from './usePickedColor';
import Page from '../../components/Page';
import SegmentedControl from '../../components/SegmentedControl';

const DEFAULT_COLOR = '#3366CC';
const TABS = [
  {slug: 'wheel', name: 'Wheel'},
  {slug: 'photo', name: 'Photo'},
];

export default function PickColorPage() {
  const search = useSelector(selectCurrentSearch);
  const pickedColor = usePickedColor(search?.colors[0] ?? DEFAULT_COLOR);
  const [tab, setTab] = useState('wheel');
  const {hsv, changeHsv, changeHexText} = pickedColor;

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
          {/* Both tabs stay mounted, so that a photo survives a visit to the wheel. */}
          <div hidden={tab !== 'wheel'}>
            <ColorWheel hsv={hsv} onChange={changeHsv} />
            <ColorSliders hsv={hsv} onChange={changeHsv} />
          </div>
          <div hidden={tab !== 'photo'}>
            <PhotoTab onPick={changeHexText} />
          </div>
        </div>
        <ColorForm pickedColor={pickedColor} />
      </div>
    </Page>
  );
}
