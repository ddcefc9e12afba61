import {applyOpacity} from '@huelark/core/color/contrast';
import {getMatchLabel} from '@huelark/core/color/matchLabel';
import {formatPrice} from '@huelark/core/format/price';
import {isWebUrl} from '@huelark/core/links/webUrl';
import {ImageOff} from 'lucide-react';
import {memo, useEffect, useState} from 'react';

import styles from './ProductCard.module.css';
import Swatch from '../../components/Swatch';

const PLACEHOLDER_OPACITY = 0.14;

function ProductCard({product}) {
  const [imageStatus, setImageStatus] = useState('loading');
  const background =
    imageStatus === 'loaded'
      ? undefined
      : applyOpacity(product.colorHex, PLACEHOLDER_OPACITY);

  useEffect(() => {
    if (imageStatus !== 'failed') {
      return undefined;
    }
    const reloadImage = () => setImageStatus('loading');
    window.addEventListener('online', reloadImage);
    return () => window.removeEventListener('online', reloadImage);
  }, [imageStatus]);

  return (
    <li className={styles.item}>
      <a
        className={styles.card}
        href={isWebUrl(product.productUrl) ? product.productUrl : undefined}
        rel="noopener"
        target="_blank">
        <span className={styles.tile} style={{background}}>
          {imageStatus === 'failed' ? (
            <ImageOff size={28} />
          ) : (
            <img
              alt=""
              loading="lazy"
              onError={() => setImageStatus('failed')}
              onLoad={() => setImageStatus('loaded')}
              src={product.imageUrl}
            />
          )}
        </span>
        <span className={styles.title}>{product.title}</span>
        <span className={styles.retailer}>{product.retailer}</span>
        <span className={styles.match}>
          <Swatch colorHex={product.colorHex} size={10} />
          {getMatchLabel(product.deltaE)}
        </span>
        <span className={styles.price}>{formatPrice(product)}</span>
      </a>
    </li>
  );
}

export default memo(ProductCard);
