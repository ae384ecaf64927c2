import { createPlanImageService } from './createPlanImageService';
import { createFakeImageDevice } from '../../../dev/plans/fakeImageDevice';

const PHOTO = { width: 2000, height: 1000, mimeType: 'image/jpeg' };
const A4_PDF = { width: 595, height: 842, mimeType: 'application/pdf' };

function createService(pickedFile, behavior) {
  const fake = createFakeImageDevice();
  Object.assign(fake.behavior, { pickedFile, ...behavior });
  const service = createPlanImageService(fake.device);

  async function pickAndImport(picker = 'library') {
    const result = await service.pickFile(picker);
    return result.failure ? result : service.importFile(result.file);
  }

  return { ...fake, service, pickAndImport };
}

test.each([
  ['a small photo', 'library', PHOTO, [2000, 1000]],
  ['a large photo', 'camera', { width: 8064, height: 6048 }, [4096, 3072]],
  [
    'EXIF orientation 6',
    'library',
    { width: 8064, height: 6048, exifOrientation: 6 },
    [3072, 4096],
  ],
  [
    'a photo at both limits',
    'library',
    { width: 10_000, height: 10_000, byteCount: 1e8 },
    [4096, 4096],
  ],
  ['a single row of pixels', 'library', { width: 20_000, height: 1 }, [4096, 1]],
  ['an A4 page', 'pdf', A4_PDF, [2894, 4096]],
])(
  '%s is imported upright and within 4096 px',
  async (_description, picker, file, expectedSize) => {
    const { image } = await createService(file).pickAndImport(picker);
    expect([image.width, image.height]).toEqual(expectedSize);
  },
);

test.each([
  ['image/png', 'png'],
  ['image/webp', 'png'],
  ['image/heic', 'jpeg'],
  ['image/jpeg', 'jpeg'],
])('%s is saved as %s, so that transparency is kept', async (mimeType, expectedFormat) => {
  const { image } = await createService({ ...PHOTO, mimeType }).pickAndImport();
  expect(image.format).toBe(expectedFormat);
});

test.each([
  ['canceled', 'library', undefined],
  ['cameraDenied', 'camera', PHOTO],
  ['unreadableImage', 'library', { ...PHOTO, isUnreadable: true }],
  ['unreadablePdf', 'pdf', { ...A4_PDF, isUnreadable: true }],
  ['fileTooLarge', 'pdf', { ...A4_PDF, byteCount: 100_000_001 }],
  ['tooManyPixels', 'library', { width: 10_001, height: 10_000 }],
])('the failure %s leaves no file', async (failure, picker, file) => {
  const { pickAndImport, files } = createService(file, { allowsCamera: false });
  expect(await pickAndImport(picker)).toEqual({ failure });
  expect(files.size).toBe(0);
});

test('a PDF whose rendered page cannot be decoded leaves no file', async () => {
  const { pickAndImport, files, device } = createService(A4_PDF);
  jest.spyOn(device, 'decodeImage').mockRejectedValue(new Error('Out of memory'));
  expect(await pickAndImport('pdf')).toEqual({ failure: 'unreadablePdf' });
  expect(files.size).toBe(0);
});

test('a picker that rejects is reported as a failure', async () => {
  const { pickAndImport, device } = createService(PHOTO);
  jest.spyOn(device, 'pickFile').mockRejectedValue(new Error('Cannot load the photo'));
  expect(await pickAndImport()).toEqual({ failure: 'unreadableImage' });
});

test('canceling during the conversion leaves no file', async () => {
  const { service, files } = createService(A4_PDF);
  const controller = new AbortController();
  const result = service.importFile((await service.pickFile('pdf')).file, controller.signal);
  controller.abort();
  expect(await result).toEqual({ failure: 'canceled' });
  expect(files.size).toBe(0);
});

test('discarding an imported image leaves no file', async () => {
  const { service, pickAndImport, files } = createService(A4_PDF);
  service.discardImage((await pickAndImport('pdf')).image);
  expect(files.size).toBe(0);
});

test('a copy that fails part-way leaves no stored file', async () => {
  const { service, pickAndImport, files, device } = createService(PHOTO);
  const { image } = await pickAndImport();
  jest.spyOn(device, 'copyToStorage').mockImplementation(async (_uri, fileName) => {
    files.set(device.getStorageUri(fileName), { isUnreadable: true });
    throw new Error('Disk full');
  });
  await expect(service.storeImage(image)).rejects.toThrow('Disk full');
  expect([...files.keys()]).toEqual([image.uri]);
});
