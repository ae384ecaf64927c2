import type { Size } from '@/domain/plans/types';

export type FilePicker = 'library' | 'camera' | 'pdf';

export type ImageFormat = 'jpeg' | 'png';

export type ImageFile = Size & { uri: string };

/** A temporary copy of the user's file. `pixelCount` is absent for a PDF. */
export type DeviceFile = { uri: string; byteCount: number; pixelCount?: number; mimeType?: string };

/** An image in memory, with its EXIF orientation applied to the pixels and the size. */
export type DecodedImage = Size & {
  /** Writes a temporary file without the original's metadata. */
  saveCopy(size: Size, format: ImageFormat): Promise<ImageFile>;
  releaseMemory(): void;
};

/** The device's pickers, codecs and files. `createPlanImageService` makes the decisions. */
export type ImageDevice = {
  requestCameraAccess(): Promise<boolean>;
  /** Resolves to undefined if the user cancels. */
  pickFile(picker: FilePicker): Promise<DeviceFile | undefined>;
  /** Returns the URI of a temporary image of page 1. Rejects for an unreadable or locked PDF. */
  renderPdfPage(uri: string): Promise<string>;
  decodeImage(uri: string): Promise<DecodedImage>;
  /** Returns the location of fileName in permanent storage, whether or not the file exists. */
  getStorageUri(fileName: string): string;
  /** Returns a displayable URI if fileName is in permanent storage. */
  findImageUri(fileName: string): string | undefined;
  copyToStorage(sourceUri: string, fileName: string): Promise<void>;
  deleteFile(uri: string): void;
};
