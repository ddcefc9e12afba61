import {BottomSheetBackdrop} from '@gorhom/bottom-sheet';

export default function SheetBackdrop(props) {
  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityHint="Closes the sheet"
      accessibilityLabel="Dismiss"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.5}
    />
  );
}
