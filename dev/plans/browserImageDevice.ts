import { MAX_IMAGE_EDGE_PX } from '@/services/planImages/createPlanImageService';
import type { FilePicker, ImageDevice } from '@/services/planImages/ImageDevice';
import { invariant } from 'es-toolkit';

import { loadPdfJs } from './loadPdfJs';

const CACHE_NAME = 'lampcast-plan-images';
const JPEG_QUALITY = 0.9;

const getStorageUri = (fileName: string) => `/plans/${fileName}`;

function openFileChooser(picker: FilePicker): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = picker === 'pdf' ? 'application/pdf' : 'image/*';
  if (picker === 'camera') input.capture = 'environment';
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** Reads the size without decoding the pixels. Resolves to undefined unless uri is an image. */
function countPixels(uri: string): Promise<number | undefined> {
  return new Promise((resolve) => {
    const image = new Image();
    image.onload = () => resolve(image.naturalWidth * image.naturalHeight);
    image.onerror = () => resolve(undefined);
    image.src = uri;
  });
}

function createCanvas(width: number, height: number): HTMLCanvasElement {
  return Object.assign(document.createElement('canvas'), { width, height });
}

async function encodeCanvas(canvas: HTMLCanvasElement, mimeType: string): Promise<Blob> {
  const blob = await new Promise<Blob | null>((resolve) =>
    canvas.toBlob(resolve, mimeType, JPEG_QUALITY),
  );
  invariant(blob, `Cannot encode the canvas as mimeType=${mimeType}`);
  return blob;
}

async function renderFirstPage(pdf: Blob): Promise<Blob> {
  const loadingTask = loadPdfJs().getDocument({ data: await pdf.arrayBuffer() });
  try {
    const page = await (await loadingTask.promise).getPage(1);
    const { width, height } = page.getViewport({ scale: 1 });
    const viewport = page.getViewport({ scale: MAX_IMAGE_EDGE_PX / Math.max(width, height) });
    const canvas = createCanvas(Math.round(viewport.width), Math.round(viewport.height));
    await page.render({ canvas, viewport }).promise;
    return await encodeCanvas(canvas, 'image/png');
  } finally {
    await loadingTask.destroy();
  }
}

/**
 * An image device for the browser preview, which keeps stored images in Cache storage. Await
 * `loadStoredImages` before creating the app. `files` holds every file's contents by URI.
 */
export function createBrowserImageDevice() {
  const files = new Map<string, Blob>();
  const objectUrls = new Map<string, string>();

  function writeTemporaryFile(blob: Blob): string {
    const uri = URL.createObjectURL(blob);
    files.set(uri, blob);
    return uri;
  }

  function readFile(uri: string): Blob {
    const blob = files.get(uri);
    invariant(blob, `No file at uri=${uri}`);
    return blob;
  }

  async function loadStoredImages() {
    const cache = await caches.open(CACHE_NAME);
    for (const request of await cache.keys()) {
      const response = await cache.match(request);
      if (response) files.set(new URL(request.url).pathname, await response.blob());
    }
  }

  const device: ImageDevice = {
    requestCameraAccess: async () => true,

    async pickFile(picker) {
      const file = await openFileChooser(picker);
      if (!file) return undefined;
      const uri = writeTemporaryFile(file);
      return { uri, mimeType: file.type, byteCount: file.size, pixelCount: await countPixels(uri) };
    },

    renderPdfPage: async (uri) => writeTemporaryFile(await renderFirstPage(readFile(uri))),

    async decodeImage(uri) {
      const bitmap = await createImageBitmap(readFile(uri), { imageOrientation: 'from-image' });
      return {
        width: bitmap.width,
        height: bitmap.height,
        releaseMemory: () => bitmap.close(),
        async saveCopy({ width, height }, format) {
          const canvas = createCanvas(width, height);
          const context = canvas.getContext('2d');
          invariant(context, `No 2D context for width=${width}, height=${height}`);
          context.imageSmoothingQuality = 'high';
          context.drawImage(bitmap, 0, 0, width, height);
          const blob = await encodeCanvas(canvas, `image/${format}`);
          return { uri: writeTemporaryFile(blob), width, height };
        },
      };
    },

    getStorageUri,

    findImageUri(fileName) {
      const uri = getStorageUri(fileName);
      const blob = files.get(uri);
      if (blob && !objectUrls.has(uri)) objectUrls.set(uri, URL.createObjectURL(blob));
      return objectUrls.get(uri);
    },

    async copyToStorage(sourceUri, fileName) {
      const blob = readFile(sourceUri);
      const cache = await caches.open(CACHE_NAME);
      await cache.put(getStorageUri(fileName), new Response(blob));
      files.set(getStorageUri(fileName), blob);
    },

    deleteFile(uri) {
      URL.revokeObjectURL(objectUrls.get(uri) ?? uri);
      objectUrls.delete(uri);
      files.delete(uri);
      void caches.open(CACHE_NAME).then((cache) => cache.delete(uri));
    },
  };

  return { device, files, loadStoredImages };
}
