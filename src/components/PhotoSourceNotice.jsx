import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageOff from 'lucide-react-native/icons/image-off';

import Notice from './Notice';
import {useServices} from '../services/ServicesContext';

const NOTICES = {
  camera_denied: {
    icon: CameraOff,
    title: 'Camera access is off',
    message:
      'Huelark needs the camera to take the photo. Allow it in Settings, or choose a photo instead.',
    actionLabel: 'Open Settings',
  },
  camera_unavailable: {
    icon: CameraOff,
    title: 'The camera isn’t available',
    message: 'Try again, or choose a photo instead.',
  },
  library_denied: {
    icon: ImageOff,
    title: 'Photo access is off',
    message:
      'Huelark needs access to open the photo you choose. Allow it in Settings, or use the camera.',
    actionLabel: 'Open Settings',
  },
  unreadable_photo: {
    icon: ImageOff,
    title: 'We couldn’t open that photo',
    message: 'Choose another one, or use the camera.',
  },
};

/** Explains an `errorCode` of `usePhotoSource`. */
export default function PhotoSourceNotice({errorCode, onDismiss}) {
  const {permissions} = useServices();

  return (
    <Notice
      {...NOTICES[errorCode]}
      onAction={() => permissions.openSettings()}
      onDismiss={onDismiss}
    />
  );
}
