import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import photos from './photos';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

const START_OF_IMAGE = [0xff, 0xd8];
const EXIF_SEGMENT = [0xff, 0xe1, 0, 5, 71, 80, 83];
const IMAGE_DATA = [0xff, 0xdb, 0, 3, 1, 0xff, 0xda, 0, 2, 0xff, 0xe1, 9];

const createResult = (uri) => ({ canceled: false, assets: [{ uri, width: 4000, height: 3000 }] });

/** Makes the encoder return these files, one for each attempt. */
function mockEncodedFiles(...files) {
  const saveAsync = async () => ({ base64: Buffer.from(files.shift()).toString('base64') });
  ImageManipulator.manipulate.mockReturnValue({
    resize: jest.fn(),
    release: jest.fn(),
    renderAsync: async () => ({ saveAsync, release: jest.fn() }),
  });
}

beforeEach(() => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue(createResult('camera'));
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(createResult('gallery'));
  mockEncodedFiles([...START_OF_IMAGE, ...EXIF_SEGMENT, ...IMAGE_DATA]);
});

test('removes EXIF and keeps the image data', async () => {
  expect([...(await photos.takePhoto())]).toEqual([...START_OF_IMAGE, ...IMAGE_DATA]);
});

test('compresses again until the photo is at most 1,000,000 bytes', async () => {
  mockEncodedFiles(new Uint8Array(1_000_001), new Uint8Array(1_000_000));
  expect((await photos.takePhoto()).length).toBe(1_000_000);
});

test('falls back to the gallery when the camera is denied', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await photos.takePhoto();
  expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith('gallery');
});

test('resolves to null when the walker cancels', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await photos.takePhoto()).toBeNull();
});
