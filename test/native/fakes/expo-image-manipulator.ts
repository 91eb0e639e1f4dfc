import type { Action, ActionCrop, ActionResize, ImageResult } from 'expo-image-manipulator';

import { type FakeImage, readImage, writeCachedImage } from './image-files';

export const SaveFormat = { JPEG: 'jpeg' };

class ManipulatorContext {
  constructor(private image: FakeImage) {}

  resize(resize: ActionResize['resize']): this {
    const aspectRatio = this.image.width / this.image.height;
    const { width = 0, height = Math.floor(width / aspectRatio) } = resize;
    return this.applyAction({ resize }, width, height);
  }

  rotate(degrees: number): this {
    const { width, height } = this.image;
    return degrees % 180 === 0
      ? this.applyAction({ rotate: degrees }, width, height)
      : this.applyAction({ rotate: degrees }, height, width);
  }

  crop(crop: ActionCrop['crop']): this {
    const { originX, originY, width, height } = crop;
    if (originX + width > this.image.width || originY + height > this.image.height) {
      throw new Error(`Crop ${JSON.stringify(crop)} exceeds the image bounds.`);
    }
    return this.applyAction({ crop }, width, height);
  }

  async renderAsync() {
    return {
      saveAsync: async (): Promise<ImageResult> => writeCachedImage('ImageManipulator', this.image),
      release() {},
    };
  }

  release(): void {}

  private applyAction(action: Action, width: number, height: number): this {
    this.image = { width, height, actions: [...(this.image.actions ?? []), action] };
    return this;
  }
}

export const ImageManipulator = {
  manipulate: (uri: string) => new ManipulatorContext(readImage(uri)),
};
