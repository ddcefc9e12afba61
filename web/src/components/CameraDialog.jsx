import {useEffect, useEffectEvent, useRef, useState} from 'react';

import Button from './Button';
import styles from './CameraDialog.module.css';
import Dialog from './Dialog';
import {encodePhoto} from '../services/photos';

// Being async turns a missing `mediaDevices`, as on an insecure origin, into a rejection.
async function openCamera(isSelfie) {
  return navigator.mediaDevices.getUserMedia({
    video: {facingMode: isSelfie ? 'user' : 'environment', width: 1280},
  });
}

export default function CameraDialog({
  title,
  isSelfie,
  hasFaceGuide,
  onPhoto,
  onError,
  onClose,
}) {
  const videoRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const video = videoRef.current;
    const pendingStream = openCamera(isSelfie).then(
      stream => {
        video.srcObject = stream;
        return stream;
      },
      error => reportError(error),
    );
    return () => {
      pendingStream.then(stream =>
        stream?.getTracks().forEach(track => track.stop()),
      );
    };
  }, [isSelfie]);

  return (
    <Dialog onClose={onClose} title={title}>
      <div className={styles.frame}>
        <video
          autoPlay
          className={styles.video}
          data-mirrored={isSelfie}
          muted
          onPlaying={() => setIsReady(true)}
          playsInline
          ref={videoRef}
        />
        {hasFaceGuide && <div className={styles.faceGuide} />}
      </div>
      <Button
        disabled={!isReady}
        onClick={() => encodePhoto(videoRef.current).then(onPhoto, onError)}>
        Capture
      </Button>
    </Dialog>
  );
}
