import {selectCurrentSearch} from '@huelark/core/history/selectors';
import {History, Palette, Settings2, ShoppingBag} from 'lucide-react';
import {useSelector} from 'react-redux';
import {Link, useLocation} from 'wouter';

import styles from './MainNavigation.module.css';
import {getSearchLocation} from '../navigation/searchLocation';

const PAGES = [
  {label: 'Profiles', Icon: Palette, href: '/profiles'},
  {label: 'History', Icon: History, href: '/history'},
  {label: 'Settings', Icon: Settings2, href: '/settings'},
];

/** A tab bar on a phone, and a row in the header from tablet width up. */
export default function MainNavigation() {
  const [path] = useLocation();
  const search = useSelector(selectCurrentSearch);
  const shopPage = {
    label: 'Shop',
    Icon: ShoppingBag,
    ...(search && path !== '/' ? getSearchLocation(search) : {href: '/'}),
  };

  return (
    <nav aria-label="Main" className={styles.navigation}>
      {[shopPage, ...PAGES].map(({label, Icon, href, state}) => {
        const isCurrent = href.toLowerCase() === path.toLowerCase();
        return (
          <Link
            aria-current={isCurrent ? 'page' : undefined}
            className={styles.link}
            href={href}
            key={label}
            replace={isCurrent}
            state={state}>
            <Icon />
            {label}
          </Link>
        );
      })}
    </nav>
  );
}
