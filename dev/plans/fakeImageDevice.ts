import type { Size } from '@/domain/plans/types';
import { MAX_IMAGE_EDGE_PX } from '@/services/planImages/createPlanImageService';
import type { ImageDevice } from '@/services/planImages/ImageDevice';
import { invariant, noop } from 'es-toolkit';

/** EXIF orientations from this one up exchange width and height. */
const FIRST_TRANSPOSED_ORIENTATION = 5;

/** The size is that of the stored pixels, or of a PDF's first page in points. */
export type FakeFile = Size & {
  mimeType?: string;
  byteCount?: number;
  exifOrientation?: number;
  isUnreadable?: boolean;
};

/** `pickedFile` is what every picker returns; undefined means that the user cancels. */
type Behavior = { pickedFile: FakeFile | undefined; allowsCamera: boolean; storageUri: string };

/** An image device whose files are descriptions in the map `files`, by URI. */
export function createFakeImageDevice() {
  const files = new Map<string, FakeFile>();
  const behavior: Behavior = {
    pickedFile: { width: 2000, height: 1000, mimeType: 'image/jpeg' },
    allowsCamera: true,
    storageUri: 'file:///documents',
  };
  let temporaryFileCount = 0;

  const getStorageUri = (fileName: string) => `${behavior.storageUri}/${fileName}`;

  function writeTemporaryFile(file: FakeFile): string {
    const uri = `file:///cache/${++temporaryFileCount}`;
    files.set(uri, file);
    return uri;
  }

  function readFile(uri: string): FakeFile {
    const file = files.get(uri);
    invariant(file && !file.isUnreadable, `Cannot read uri=${uri}`);
    return file;
  }

  const device: ImageDevice = {
    requestCameraAccess: async () => behavior.allowsCamera,

    async pickFile(picker) {
      if (!behavior.pickedFile) return undefined;
      const { width, height, mimeType, byteCount = 1e6 } = behavior.pickedFile;
      const pixelCount = picker === 'pdf' ? undefined : width * height;
      return { uri: writeTemporaryFile(behavior.pickedFile), mimeType, byteCount, pixelCount };
    },

    async renderPdfPage(uri) {
      const { width, height } = readFile(uri);
      const scale = MAX_IMAGE_EDGE_PX / Math.max(width, height);
      return writeTemporaryFile({ width: width * scale, height: height * scale });
    },

    async decodeImage(uri) {
      const { width, height, exifOrientation = 1 } = readFile(uri);
      const isTransposed = exifOrientation >= FIRST_TRANSPOSED_ORIENTATION;
      return {
        ...(isTransposed ? { width: height, height: width } : { width, height }),
        releaseMemory: noop,
        saveCopy: async (size, format) => ({
          ...size,
          uri: writeTemporaryFile({ ...size, mimeType: `image/${format}` }),
        }),
      };
    },

    getStorageUri,
    findImageUri: (fileName) =>
      files.has(getStorageUri(fileName)) ? getStorageUri(fileName) : undefined,
    copyToStorage: async (uri, fileName) => void files.set(getStorageUri(fileName), readFile(uri)),
    deleteFile: (uri) => invariant(files.delete(uri), `No file at uri=${uri}`),
  };

  return { device, files, behavior };
}
