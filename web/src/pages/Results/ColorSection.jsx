import {getColorName} from '@huelark/core/color/names';
import {listAlternativeColors} from '@huelark/core/color/scheme';
import {refreshRequested} from '@huelark/core/search/slice';
import {CloudOff, SearchX} from 'lucide-react';
import {useDispatch} from 'react-redux';

import ColorLinks from './ColorLinks';
import styles from './ColorSection.module.css';
import MoreProducts from './MoreProducts';
import ProductGrid from './ProductGrid';
import {getSectionId} from './useVisibleColor';
import Button from '../../components/Button';
import StateMessage from '../../components/StateMessage';
import Swatch from '../../components/Swatch';

export default function ColorSection({section, isLast, onShowHarmonies}) {
  const dispatch = useDispatch();
  const {colorHex, status, products, hasMore} = section;
  const name = getColorName(colorHex);

  return (
    <section
      aria-label={`${name} ${colorHex}`}
      id={getSectionId(colorHex)}
      tabIndex={-1}>
      <div className={styles.heading}>
        <Swatch colorHex={colorHex} shape="tile" size={44} />
        <div className={styles.names}>
          <h2>{name}</h2>
          <p className="caption">{colorHex}</p>
        </div>
        <div className={styles.harmoniesButton}>
          <Button onClick={() => onShowHarmonies(colorHex)} variant="text">
            Harmonies
          </Button>
        </div>
      </div>
      {status === 'failed' && (
        <StateMessage
          heading="h3"
          icon={CloudOff}
          isError
          message="It will load when you’re back online."
          title="We couldn’t load this color">
          <Button
            onClick={() => dispatch(refreshRequested())}
            variant="secondary">
            Retry
          </Button>
        </StateMessage>
      )}
      {status === 'ready' && products.length === 0 && (
        <StateMessage
          heading="h3"
          icon={SearchX}
          message="Try a related color."
          title="No products close to this color">
          <ColorLinks colors={listAlternativeColors(colorHex)} />
        </StateMessage>
      )}
      <ProductGrid isLoading={status === 'loading'} products={products} />
      {hasMore && <MoreProducts loadsOnScroll={isLast} section={section} />}
    </section>
  );
}
