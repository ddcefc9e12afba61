import {listAlternativeColors} from '@huelark/core/color/scheme';
import {selectActiveCategory} from '@huelark/core/search/selectors';
import {NO_PRODUCTS_TEXT} from '@huelark/core/search/text';
import {chooseCategory} from '@huelark/core/search/thunks';
import {SearchX} from 'lucide-react';
import {useDispatch, useSelector} from 'react-redux';

import ColorLinks from './ColorLinks';
import styles from './NoProducts.module.css';
import Button from '../../components/Button';
import StateMessage from '../../components/StateMessage';

/** `isCompact` suits a palette, where several sections can be empty. */
export default function NoProducts({colorHex, isCompact}) {
  const dispatch = useDispatch();
  const activeCategory = useSelector(selectActiveCategory);
  const alternatives = listAlternativeColors(colorHex);

  if (isCompact) {
    return (
      <div className={styles.compact}>
        <div>
          <h3>{NO_PRODUCTS_TEXT.title}</h3>
          <p className="secondary">{NO_PRODUCTS_TEXT.message}</p>
        </div>
        <ColorLinks colors={alternatives} />
      </div>
    );
  }

  return (
    <StateMessage
      colors={[alternatives[0], alternatives.at(-1), colorHex]}
      heading="h3"
      icon={SearchX}
      {...NO_PRODUCTS_TEXT}>
      <div className={styles.actions}>
        <ColorLinks colors={alternatives} />
        {activeCategory && (
          <Button onClick={() => dispatch(chooseCategory(null))} variant="text">
            Search all categories
          </Button>
        )}
      </div>
    </StateMessage>
  );
}
