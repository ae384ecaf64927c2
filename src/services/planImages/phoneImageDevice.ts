import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, type ImageManipulatorContext, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import PdfThumbnail from 'react-native-pdf-thumbnail';

import type { DeviceFile, ImageDevice } from './ImageDevice';

const IMAGE_DIRECTORY_NAME = 'plans';
const PDF_RENDER_QUALITY_PERCENT = 100;

const SAVE_OPTIONS = {
  jpeg: { format: SaveFormat.JPEG, compress: 0.9 },
  png: { format: SaveFormat.PNG },
};

/** With these options the library picker copies the original file without decoding it. */
const PHOTO_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  quality: 1,
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
};

function getStoredFile(fileName: string): File {
  return new File(Paths.document, IMAGE_DIRECTORY_NAME, fileName);
}

async function pickPdf(): Promise<DeviceFile | undefined> {
  // The system picker already returns a copy; `copyToCacheDirectory` would leave that one behind.
  const result = await getDocumentAsync({ type: 'application/pdf', copyToCacheDirectory: false });
  const asset = result.assets?.[0];
  return asset && { uri: asset.uri, byteCount: asset.size ?? 0 };
}

async function pickPhoto(picker: 'library' | 'camera'): Promise<DeviceFile | undefined> {
  const launchPicker =
    picker === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const asset = (await launchPicker(PHOTO_OPTIONS)).assets?.[0];
  if (!asset) return undefined;
  const { uri, mimeType, width, height } = asset;
  return {
    uri,
    mimeType: mimeType ?? undefined,
    byteCount: new File(uri).size,
    pixelCount: width * height,
  };
}

function renderImage(context: ImageManipulatorContext) {
  return context.renderAsync().finally(() => context.release());
}

export const phoneImageDevice: ImageDevice = {
  requestCameraAccess: async () => (await ImagePicker.requestCameraPermissionsAsync()).granted,
  pickFile: (picker) => (picker === 'pdf' ? pickPdf() : pickPhoto(picker)),
  renderPdfPage: async (uri) =>
    (await PdfThumbnail.generate(uri, 0, PDF_RENDER_QUALITY_PERCENT)).uri,

  async decodeImage(sourceUri) {
    const image = await renderImage(ImageManipulator.manipulate(sourceUri));
    return {
      width: image.width,
      height: image.height,
      releaseMemory: () => image.release(),
      async saveCopy(size, format) {
        const copy = await renderImage(ImageManipulator.manipulate(image).resize(size));
        const { uri, width, height } = await copy
          .saveAsync(SAVE_OPTIONS[format])
          .finally(() => copy.release());
        return { uri, width, height };
      },
    };
  },

  getStorageUri: (fileName) => getStoredFile(fileName).uri,

  findImageUri(fileName) {
    const file = getStoredFile(fileName);
    return file.exists ? file.uri : undefined;
  },

  async copyToStorage(sourceUri, fileName) {
    new Directory(Paths.document, IMAGE_DIRECTORY_NAME).create({ idempotent: true });
    await new File(sourceUri).copy(getStoredFile(fileName));
  },

  deleteFile: (uri) => new File(uri).delete(),
};
