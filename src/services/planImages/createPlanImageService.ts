import { attempt } from 'es-toolkit';
import uuid from 'react-native-uuid';

import type { Size } from '@/domain/plans/types';

import type { DeviceFile, ImageDevice, ImageFormat } from './ImageDevice';
import type { ImageFailure, PickedFile, PlanImageService } from './PlanImageService';

export const MAX_IMAGE_EDGE_PX = 4096;
export const MAX_FILE_MEGABYTES = 100;
export const MAX_PHOTO_MEGAPIXELS = 100;

const UNREADABLE_FAILURES = { photo: 'unreadableImage', pdf: 'unreadablePdf' } as const;

const TRANSPARENT_MIME_TYPE_PATTERN = /png|gif|webp|tiff|avif/;

function findExceededLimit({ byteCount, pixelCount = 0 }: DeviceFile): ImageFailure | undefined {
  if (byteCount > MAX_FILE_MEGABYTES * 1e6) return 'fileTooLarge';
  return pixelCount > MAX_PHOTO_MEGAPIXELS * 1e6 ? 'tooManyPixels' : undefined;
}

function limitSize({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_IMAGE_EDGE_PX / Math.max(width, height));
  const scaleEdge = (lengthPx: number) => Math.max(1, Math.round(lengthPx * scale));
  return { width: scaleEdge(width), height: scaleEdge(height) };
}

/** JPEG has no alpha channel, so black lines on a transparent background could turn all black. */
function selectFormat({ mimeType = '' }: PickedFile): ImageFormat {
  return TRANSPARENT_MIME_TYPE_PATTERN.test(mimeType) ? 'png' : 'jpeg';
}

export function createPlanImageService(device: ImageDevice): PlanImageService {
  /** A file that is absent or cannot be deleted does not change the result of an operation. */
  function deleteFile(uri: string) {
    attempt(() => device.deleteFile(uri));
  }

  async function convertImage(uri: string, format: ImageFormat) {
    const image = await device.decodeImage(uri);
    return image.saveCopy(limitSize(image), format).finally(() => image.releaseMemory());
  }

  async function convertPdf(uri: string, format: ImageFormat) {
    const pageUri = await device.renderPdfPage(uri);
    return convertImage(pageUri, format).finally(() => deleteFile(pageUri));
  }

  return {
    async pickFile(picker) {
      const source = picker === 'pdf' ? 'pdf' : 'photo';
      try {
        if (picker === 'camera' && !(await device.requestCameraAccess())) {
          return { failure: 'cameraDenied' };
        }
        const file = await device.pickFile(picker);
        if (!file) return { failure: 'canceled' };
        const failure = findExceededLimit(file);
        if (!failure) return { file: { ...file, source } };
        deleteFile(file.uri);
        return { failure };
      } catch {
        return { failure: UNREADABLE_FAILURES[source] };
      }
    },

    async importFile(file, signal) {
      const { source, uri } = file;
      const format = selectFormat(file);
      const convertFile = source === 'pdf' ? convertPdf : convertImage;
      try {
        const image = await convertFile(uri, format);
        if (!signal?.aborted) return { image: { ...image, source, format } };
        deleteFile(image.uri);
        return { failure: 'canceled' };
      } catch {
        return { failure: signal?.aborted ? 'canceled' : UNREADABLE_FAILURES[source] };
      } finally {
        deleteFile(uri);
      }
    },

    async storeImage({ uri, format }) {
      const fileName = `${uuid.v4()}.${format}`;
      try {
        await device.copyToStorage(uri, fileName);
        return fileName;
      } catch (error) {
        deleteFile(device.getStorageUri(fileName));
        throw error;
      }
    },

    discardImage: ({ uri }) => deleteFile(uri),
    deleteStoredImage: (fileName) => deleteFile(device.getStorageUri(fileName)),
    getStorageUri: device.getStorageUri,
    findImageUri: device.findImageUri,
  };
}
