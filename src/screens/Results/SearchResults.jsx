import {useCallback, useRef} from 'react';

import DepartmentSheet from './DepartmentSheet';
import FilterChips from './FilterChips';
import HarmoniesSheet from './HarmoniesSheet';
import HistorySwipeArea from './HistorySwipeArea';
import PaletteTitle from './PaletteTitle';
import ProductSheet from './ProductSheet';
import ResultsList from './ResultsList';
import ResultsRow from './ResultsRow';
import useProductActions from './useProductActions';
import ErrorBoundary from '../../components/ErrorBoundary';

/** The list of the search `searchId` and the sheets that it opens. `ref` is the list. */
export default function SearchResults({
  ref,
  searchId,
  positions,
  onShopColors,
}) {
  const departmentSheetRef = useRef(null);
  const harmoniesSheetRef = useRef(null);
  const productSheetRef = useRef(null);
  const productActions = useProductActions(productSheetRef);

  const renderRow = useCallback(
    ({item}) => (
      <ResultsRow
        onShopColors={onShopColors}
        onShowHarmonies={colorHex => harmoniesSheetRef.current.open(colorHex)}
        productActions={productActions}
        row={item}
      />
    ),
    [onShopColors, productActions],
  );

  return (
    <>
      <HistorySwipeArea>
        {/* Leaves the header and the swipe usable after a rendering error in the list. */}
        <ErrorBoundary key={searchId}>
          <ResultsList
            getInitialPosition={positions.getPosition}
            header={
              <>
                <PaletteTitle />
                <FilterChips
                  onDepartmentPress={() => departmentSheetRef.current.open()}
                />
              </>
            }
            onPositionChange={positions.savePosition}
            ref={ref}
            renderRow={renderRow}
          />
        </ErrorBoundary>
      </HistorySwipeArea>
      <DepartmentSheet ref={departmentSheetRef} />
      <HarmoniesSheet onShopColors={onShopColors} ref={harmoniesSheetRef} />
      <ProductSheet
        onPreview={productActions.previewProduct}
        onShare={productActions.shareProduct}
        ref={productSheetRef}
      />
    </>
  );
}
