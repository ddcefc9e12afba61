import ProductCard from './ProductCard';
import styles from './ProductGrid.module.css';

const SKELETON_COUNT = 12;

export default function ProductGrid({products, isLoading}) {
  if (isLoading) {
    return (
      <div
        aria-label="Loading products"
        className={styles.skeletons}
        role="progressbar">
        {Array.from({length: SKELETON_COUNT}, (_, index) => (
          <div className={styles.skeleton} key={index}>
            <span />
            <span />
            <span />
            <span />
          </div>
        ))}
      </div>
    );
  }

  return (
    <ul className={styles.grid}>
      {products.map(product => (
        <ProductCard key={product.id} product={product} />
      ))}
    </ul>
  );
}
