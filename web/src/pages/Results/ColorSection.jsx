import {getColorName} from '@huelark/core/color/names';

import styles from './ColorSection.module.css';
import MoreProducts from './MoreProducts';
import NoProducts from './NoProducts';
import ProductGrid from './ProductGrid';
import SearchError from './SearchError';
import {getSectionId} from './useVisibleColor';
import Button from '../../components/Button';
import Swatch from '../../components/Swatch';

export default function ColorSection({
  section,
  isInPalette,
  isLast,
  onShowHarmonies,
}) {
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
      {status === 'failed' && <SearchError isCompact />}
      {status === 'ready' && products.length === 0 && (
        <NoProducts colorHex={colorHex} isCompact={isInPalette} />
      )}
      <ProductGrid isLoading={status === 'loading'} products={products} />
      {hasMore && <MoreProducts loadsOnScroll={isLast} section={section} />}
    </section>
  );
}
