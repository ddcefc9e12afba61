import {selectIsOnline} from '@huelark/core/connectivity/slice';
import {startRandomSearch} from '@huelark/core/history/thunks';
import {START_TEXT, TOOL_TEXT} from '@huelark/core/search/text';
import {RefreshCw} from 'lucide-react';
import {useSelector} from 'react-redux';

import ContinueLink from './ContinueLink';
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
        <h1>{START_TEXT.title}</h1>
        <p className="secondary">{START_TEXT.message}</p>
        <ContinueLink />
        <div className={styles.tools}>
          <ToolButton
            description={
              isOnline
                ? TOOL_TEXT.analyze.description
                : TOOL_TEXT.analyze.offlineDescription
            }
            disabled={!isOnline}
            href="/analyze"
            icon={<DottedRingIcon size={26} />}
            title={TOOL_TEXT.analyze.title}
          />
          <ToolButton
            href="/pick"
            icon={<HueRingIcon size={26} />}
            {...TOOL_TEXT.pickColor}
          />
          <ToolButton
            icon={<RefreshCw />}
            onClick={shopRandomColor}
            {...TOOL_TEXT.random}
          />
        </div>
        <Button onClick={shopRandomColor}>Surprise me</Button>
      </div>
    </div>
  );
}
