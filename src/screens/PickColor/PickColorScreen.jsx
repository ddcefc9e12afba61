import {startSearch} from '@huelark/core/history/thunks';
import {
  PICKER_TABS,
  selectInitialPickerHex,
} from '@huelark/core/picker/controls';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import ColorFooter from './ColorFooter';
import PhotoPrompt from './PhotoPrompt';
import PhotoTab from './PhotoTab';
import useAnimatedPickedColor from './useAnimatedPickedColor';
import useSampledPhoto from './useSampledPhoto';
import WheelTab from './WheelTab';
import CameraView from '../../components/CameraView';
import ModalHeader from '../../components/ModalHeader';
import SegmentedControl from '../../components/SegmentedControl';
import usePhotoSource from '../../components/usePhotoSource';
import useShowResults from '../../navigation/useShowResults';
import {spacing} from '../../theme/theme';

export default function PickColorScreen() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showResults = useShowResults();
  const initialHex = useSelector(selectInitialPickerHex);
  const [tabSlug, setTabSlug] = useState('wheel');
  const pickedColor = useAnimatedPickedColor(initialHex);
  const sampledPhoto = useSampledPhoto(pickedColor.changeHexText);
  const photoSource = usePhotoSource(sampledPhoto.openPhoto);

  function shopColor() {
    Keyboard.dismiss();
    dispatch(startSearch({colors: [pickedColor.colorHex]}));
    showResults();
  }

  if (photoSource.isCameraOpen) {
    return (
      <CameraView
        {...photoSource.cameraProps}
        hint="Daylight shows the truest color"
        initialFacing="back"
      />
    );
  }

  const isPhotoMissing =
    tabSlug === 'photo' && !sampledPhoto.photo && !sampledPhoto.isLoading;

  return (
    <>
      <ModalHeader onClose={navigation.goBack} title="Pick Color" />
      <SegmentedControl
        label="Color source"
        onSelect={setTabSlug}
        options={PICKER_TABS}
        selectedSlug={tabSlug}
        style={styles.tabs}
      />
      {isPhotoMissing ? (
        <PhotoPrompt photoSource={photoSource} />
      ) : (
        <>
          {tabSlug === 'wheel' ? (
            <WheelTab pickedColor={pickedColor} />
          ) : (
            <PhotoTab photoSource={photoSource} sampledPhoto={sampledPhoto} />
          )}
          <ColorFooter
            isDisabled={sampledPhoto.isLoading}
            onShop={shopColor}
            pickedColor={pickedColor}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tabs: {marginHorizontal: spacing.md, marginTop: spacing.sm},
});
