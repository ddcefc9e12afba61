import {selectIsOnline} from '@huelark/core/connectivity/slice';
import {startRandomSearch} from '@huelark/core/history/thunks';
import {RefreshCw} from 'lucide-react';
import {useSelector} from 'react-redux';

import styles from './StartPage.module.css';
import StartPictures from './StartPictures';
import ToolButton from './ToolButton';
import Button from '../../components/Button';
import DottedRingIcon from '../../components/DottedRingIcon';
import HueRingIcon from '../../components/HueRingIcon';
import usePageTitle from '../../navigation/usePageTitle';
import useShowSearch from '../../navigation/useShowSearch';

export default function StartPage() {
  const isOnline = useSelector(selectIsOnline);
  const showSearch = useShowSearch();
  const shopRandomColor = () => showSearch(startRandomSearch());
  usePageTitle('Shop by color');

  return (
    <div className={styles.page}>
      <StartPictures />
      <div className={styles.intro}>
        <h1>Start with a color</h1>
        <p className="secondary">
          See it in clothes, nail polish and fabric from many stores at once.
        </p>
        <div className={styles.tools}>
          <ToolButton
            description={
              isOnline
                ? 'From a selfie, or a friend’s photo'
                : 'Available when you’re back online'
            }
            disabled={!isOnline}
            href="/analyze"
            icon={<DottedRingIcon size={26} />}
            title="Find my colors"
          />
          <ToolButton
            description="On the wheel, or from any photo"
            href="/pick"
            icon={<HueRingIcon size={26} />}
            title="Pick a color"
          />
          <ToolButton
            description="A new shade every time"
            icon={<RefreshCw />}
            onClick={shopRandomColor}
            title="Random color"
          />
        </div>
        <Button onClick={shopRandomColor}>Surprise me</Button>
      </div>
    </div>
  );
}
