import {useEffect, useRef, useState} from 'react';
import {Keyboard} from 'react-native';

import {useServices} from '../services/ServicesContext';

/**
 * Gets a photo from the camera or the library and passes `{uri}` to `onPhoto`,
 * which must delete that temporary file, and may reject if it is unreadable.
 *
 * While `isCameraOpen`, render `<CameraView {...cameraProps} />`. `errorCode`
 * is for `PhotoSourceNotice`.
 */
export default function usePhotoSource(onPhoto) {
  const {crashReporter, files, permissions, photoLibrary} = useServices();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [errorCode, setErrorCode] = useState(null);
  const isMountedRef = useRef(false);
  const isPickingRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function reportFailure(code, error) {
    crashReporter.recordError(error);
    setErrorCode(code);
  }

  async function deliverPhoto(photo) {
    if (!isMountedRef.current) {
      await files.deleteFile(photo.uri);
      return;
    }
    setIsCameraOpen(false);
    setErrorCode(null);
    try {
      await onPhoto(photo);
    } catch (error) {
      reportFailure('unreadable_photo', error);
    }
  }

  async function openCamera() {
    Keyboard.dismiss();
    const status = await permissions.requestCamera().catch(() => 'unavailable');
    setIsCameraOpen(status === 'granted');
    setErrorCode(status === 'granted' ? null : `camera_${status}`);
  }

  async function choosePhoto() {
    // A second tap before the system picker appears would present it twice.
    if (isPickingRef.current) {
      return;
    }
    isPickingRef.current = true;
    Keyboard.dismiss();
    const photo = await photoLibrary.pickPhoto().catch(error => {
      if (error.code === 'permission_denied') {
        setErrorCode('library_denied');
      } else {
        reportFailure('unreadable_photo', error);
      }
      return null;
    });
    isPickingRef.current = false;
    if (photo) {
      await deliverPhoto(photo);
    }
  }

  function handleCameraError(error) {
    setIsCameraOpen(false);
    reportFailure('camera_unavailable', error);
  }

  return {
    isCameraOpen,
    errorCode,
    clearError: () => setErrorCode(null),
    openCamera,
    choosePhoto,
    cameraProps: {
      onCapture: deliverPhoto,
      onClose: () => setIsCameraOpen(false),
      onError: handleCameraError,
    },
  };
}
