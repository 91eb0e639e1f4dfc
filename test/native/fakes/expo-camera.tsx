import type { CameraCapturedPicture, CameraViewProps } from 'expo-camera';
import { Component } from 'react';
import { View } from 'react-native';

import { writeCachedImage } from './image-files';

/** Resolves with the size of the next capture. */
export const readSensor = jest.fn(async () => ({ width: 3000, height: 4000 }));

export class CameraView extends Component<CameraViewProps> {
  override componentDidMount(): void {
    this.props.onCameraReady?.();
  }

  async takePictureAsync(): Promise<CameraCapturedPicture> {
    return { ...writeCachedImage('Camera', await readSensor()), format: 'jpg' };
  }

  override render() {
    return <View testID="camera-preview" />;
  }
}
