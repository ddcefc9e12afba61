import {selectIsOnline} from '@huelark/core/connectivity/slice';
import {startRandomSearch} from '@huelark/core/history/thunks';
import {TOOL_TEXT} from '@huelark/core/search/text';
import {RefreshCw} from 'lucide-react';
import {useSelector} from 'react-redux';
import {Link} from 'wouter';

import styles from './Header.module.css';
import MainNavigation from './MainNavigation';
import ShareButton from './ShareButton';
import DottedRingIcon from '../components/DottedRingIcon';
import HueRingIcon from '../components/HueRingIcon';
import Pressable from '../components/Pressable';
import useRouteColors from '../navigation/useRouteColors';
import useShowSearch from '../navigation/useShowSearch';

// The logo scrolls to the top, and from the top leads to the start page.
function handleLogoClick(event) {
  if (window.scrollY > 0) {
    event.preventDefault();
    window.scrollTo({top: 0});
  }
}

export default function Header() {
  const routeColors = useRouteColors();
  const isOnline = useSelector(selectIsOnline);
  const showSearch = useShowSearch();

  return (
    <header className={styles.header}>
      <div className={styles.row}>
        <div className={styles.brand}>
          <Link className={styles.logo} href="/" onClick={handleLogoClick}>
            huelark
          </Link>
          {routeColors && <ShareButton colors={routeColors} />}
        </div>
        <MainNavigation />
        <div className={styles.tools}>
          <Pressable
            className={styles.tool}
            onClick={() => showSearch(startRandomSearch())}>
            <RefreshCw size={22} />
            <span>{TOOL_TEXT.random.title}</span>
          </Pressable>
          <Pressable
            className={styles.tool}
            disabled={!isOnline}
            href="/analyze">
            <DottedRingIcon />
            <span>{TOOL_TEXT.analyze.title}</span>
          </Pressable>
          <Pressable className={styles.tool} href="/pick">
            <HueRingIcon />
            <span>{TOOL_TEXT.pickColor.title}</span>
          </Pressable>
        </div>
      </div>
    </header>
  );
}
