import MoreProducts from './MoreProducts';
import NoProducts from './NoProducts';
import ProductRow from './ProductRow';
import ProductSkeletons from './ProductSkeletons';
import SchemeSection from './SchemeSection';
import SearchError from './SearchError';
import SectionHeading from './SectionHeading';

/** Draws one row of `createRows`. */
export default function ResultsRow({
  row,
  productActions,
  onShopColors,
  onShowHarmonies,
}) {
  const {colorHex} = row;

  switch (row.type) {
    case 'heading':
      return (
        <SectionHeading colorHex={colorHex} onShowHarmonies={onShowHarmonies} />
      );
    case 'products':
      return <ProductRow actions={productActions} products={row.products} />;
    case 'skeleton':
      return <ProductSkeletons rowCount={row.rowCount} />;
    case 'more':
      return (
        <MoreProducts
          colorHex={colorHex}
          errorCode={row.pagingErrorCode}
          pagingStatus={row.pagingStatus}
        />
      );
    case 'noProducts':
      return (
        <NoProducts
          colorHex={colorHex}
          isCompact={row.isCompact}
          onShopColors={onShopColors}
        />
      );
    case 'scheme':
      return <SchemeSection baseHex={colorHex} onShopColors={onShopColors} />;
    case 'sectionError':
      return <SearchError isCompact />;
    case 'error':
      return <SearchError />;
    default:
      throw new Error(`Unknown row.type: ${row.type}`);
  }
}
