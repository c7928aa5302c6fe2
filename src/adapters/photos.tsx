import { Camera, CameraView as ExpoCameraView } from 'expo-camera';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { resizeImage } from './resizeImage';
import { fitImageSize } from '../lib/imageSize';
import type { CameraViewProps, PhotoService } from '../services/photos';

const JPEG_QUALITY = 0.8;

function CameraView({ ref, onReady, onError }: CameraViewProps): ReactElement {
  const cameraRef = useRef<ExpoCameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraRef.current) throw new Error('takePhoto was called while the camera is unmounted');
      return (await cameraRef.current.takePictureAsync()).uri;
    },
  }));
  return (
    <ExpoCameraView
      ref={cameraRef}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const photos: PhotoService = {
  CameraView,
  requestCameraPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  hasCameraPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  pickPhoto: async () =>
    (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0]?.uri ?? null,
  async takePendingPick() {
    const result = await getPendingResultAsync();
    if (result && 'code' in result) throw new Error(result.message);
    return result?.assets?.[0]?.uri ?? null;
  },
  resizePhoto: (uri, maxSidePx) =>
    resizeImage(uri, (size) => fitImageSize(size, maxSidePx), JPEG_QUALITY),
};
