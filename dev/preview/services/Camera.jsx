import {useEffect, useEffectEvent, useImperativeHandle, useRef} from 'react';
import {View} from 'react-native';

import {encodePhoto} from '../../../web/src/services/photos';

const VIDEO_STYLE = {
  height: '100%',
  objectFit: 'cover',
  position: 'absolute',
  width: '100%',
};

function stopStream(stream) {
  stream.getTracks().forEach(track => track.stop());
}

export async function requestCamera() {
  try {
    stopStream(await navigator.mediaDevices.getUserMedia({video: true}));
    return 'granted';
  } catch (error) {
    return error.name === 'NotAllowedError' ? 'denied' : 'unavailable';
  }
}

export default function Camera({
  ref,
  facing,
  isActive,
  style,
  onReady,
  onError,
}) {
  const videoRef = useRef(null);
  const handleError = useEffectEvent(error => onError?.(error));

  useImperativeHandle(ref, () => ({
    takePhoto: () => encodePhoto(videoRef.current),
  }));

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const video = videoRef.current;
    const streamPromise = navigator.mediaDevices.getUserMedia({
      video: {facingMode: facing === 'front' ? 'user' : 'environment'},
    });
    streamPromise.then(
      stream => {
        video.srcObject = stream;
      },
      error => handleError(error),
    );
    return () => {
      streamPromise.then(stopStream, () => {});
    };
  }, [facing, isActive]);

  return (
    <View style={style}>
      <video
        autoPlay
        muted
        onPlaying={() => onReady?.()}
        playsInline
        ref={videoRef}
        style={{...VIDEO_STYLE, scale: facing === 'front' ? '-1 1' : '1'}}
      />
    </View>
  );
}
