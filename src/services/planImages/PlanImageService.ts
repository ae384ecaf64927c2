import type { Result } from '@/domain/plans/types';

import type { DeviceFile, FilePicker, ImageDevice, ImageFile, ImageFormat } from './ImageDevice';

export type ImageFailure =
  | 'canceled'
  | 'cameraDenied'
  | 'unreadableImage'
  | 'unreadablePdf'
  | 'fileTooLarge'
  | 'tooManyPixels';

export type PickedFile = DeviceFile & { source: 'photo' | 'pdf' };

/** An upright, downscaled image in a temporary file. */
export type ImportedImage = ImageFile & { source: PickedFile['source']; format: ImageFormat };

export type PlanImageService = Pick<ImageDevice, 'getStorageUri' | 'findImageUri'> & {
  /** Opens picker and checks the limits. The caller passes `file` to `importFile`. */
  pickFile(picker: FilePicker): Promise<Result<ImageFailure, { file: PickedFile }>>;
  /** Converts and deletes file. The result is `canceled` if signal aborts before it is done. */
  importFile(
    file: PickedFile,
    signal?: AbortSignal,
  ): Promise<Result<ImageFailure, { image: ImportedImage }>>;
  /** Copies image to permanent storage, and returns its new, unique file name. */
  storeImage(image: ImportedImage): Promise<string>;
  /** Deletes the temporary file of image. A stored copy is unaffected. */
  discardImage(image: ImportedImage): void;
  deleteStoredImage(fileName: string): void;
};
