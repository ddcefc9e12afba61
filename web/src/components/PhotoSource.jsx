import {Camera, CameraOff, ImageUp} from 'lucide-react';
import {useRef, useState} from 'react';

import Button from './Button';
import CameraDialog from './CameraDialog';
import Notice from './Notice';
import styles from './PhotoSource.module.css';
import {createPhoto} from '../services/photos';

const CAMERA_DENIED_NOTICE = {
  title: 'Camera access is off',
  message:
    'Allow the camera in your browser’s settings for this site, or choose a photo instead.',
};
const CAMERA_UNAVAILABLE_NOTICE = {
  title: 'The camera isn’t available',
  message: 'Try again, or choose a photo instead.',
};

/** Gets a photo from a file, a drop or the camera. `onPhoto` takes ownership of it. */
export default function PhotoSource({
  isSelfie = false,
  hasFaceGuide = false,
  chooseVariant = 'secondary',
  disabled = false,
  onPhoto,
  children,
}) {
  const inputRef = useRef(null);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [cameraNotice, setCameraNotice] = useState(null);
  const [isDragging, setIsDragging] = useState(false);
  const cameraLabel = isSelfie ? 'Take selfie' : 'Take photo';

  function acceptPhoto(photo) {
    setIsCameraOpen(false);
    setCameraNotice(null);
    onPhoto(photo);
  }

  function acceptFile(file) {
    if (file && !disabled) {
      acceptPhoto(createPhoto(file));
    }
  }

  function handleInputChange({target}) {
    acceptFile(target.files[0]);
    // Choosing the same file again then fires another change event.
    target.value = '';
  }

  function handleDragOver(event) {
    event.preventDefault();
    setIsDragging(!disabled);
  }

  function handleDrop(event) {
    event.preventDefault();
    setIsDragging(false);
    acceptFile(event.dataTransfer.files[0]);
  }

  function handleCameraError(error) {
    setIsCameraOpen(false);
    setCameraNotice(
      error.name === 'NotAllowedError'
        ? CAMERA_DENIED_NOTICE
        : CAMERA_UNAVAILABLE_NOTICE,
    );
  }

  return (
    <div
      className={styles.source}
      data-dragging={isDragging}
      onDragLeave={() => setIsDragging(false)}
      onDragOver={handleDragOver}
      onDrop={handleDrop}>
      {children}
      {cameraNotice && <Notice icon={CameraOff} {...cameraNotice} />}
      <div className={styles.actions}>
        <Button
          disabled={disabled}
          onClick={() => inputRef.current.click()}
          variant={chooseVariant}>
          <ImageUp size={20} />
          Choose photo
        </Button>
        <Button
          disabled={disabled}
          onClick={() => setIsCameraOpen(true)}
          variant="secondary">
          <Camera size={20} />
          {cameraLabel}
        </Button>
      </div>
      <p className={styles.dropHint}>or drop a photo here</p>
      <input
        accept="image/*"
        hidden
        onChange={handleInputChange}
        ref={inputRef}
        type="file"
      />
      {isCameraOpen && (
        <CameraDialog
          hasFaceGuide={hasFaceGuide}
          isSelfie={isSelfie}
          onClose={() => setIsCameraOpen(false)}
          onError={handleCameraError}
          onPhoto={acceptPhoto}
          title={cameraLabel}
        />
      )}
    </div>
  );
}
