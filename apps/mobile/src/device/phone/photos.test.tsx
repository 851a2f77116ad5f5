import { fireEvent, screen } from '@testing-library/react-native';
import { File, Paths, UploadType } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import ImagePicker from 'react-native-image-crop-picker';

import { renderApp } from '../../../test/render-app';
import { phonePhotos } from './photos';

jest.mock('react-native-image-crop-picker', () => ({
  openCamera: jest.fn(),
  openPicker: jest.fn(),
  openCropper: jest.fn(),
  clean: jest.fn(),
  cleanSingle: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

const IMAGE_REF = '0b9f6f0c-3f0e-4c55-8a53-0d5f2c8a3b22';
const CAMERA_REQUEST = { source: 'camera', cropTitle: 'Crop' } as const;
const RENDER_TIMEOUT = { timeout: 20_000 };
const RESPONSES = {
  '/config': { identityProviders: [], aiProviderName: null },
  '/consents': { ai: 'granted', palm: 'granted' },
  '/reading': { status: 'no_subject', reason: 'too_dark' },
};

const manipulatorContext = {
  crop: () => manipulatorContext,
  resize: jest.fn(),
  renderAsync: async () => ({
    async saveAsync() {
      const file = new File(Paths.cache, `${crypto.randomUUID()}.jpg`);
      file.write('jpeg');
      return { uri: file.uri, width: 1200, height: 1600 };
    },
  }),
};

function createPickerError(code: string) {
  return Object.assign(new Error(code), { code });
}

function rejectCamera(code: string) {
  jest.mocked(ImagePicker.openCamera).mockRejectedValue(createPickerError(code));
}

/** Renders a capture screen against a server that refuses every photo, and takes a photo. */
async function takePhoto(...renderArguments: Parameters<typeof renderApp>) {
  await renderApp(...renderArguments);
  jest
    .mocked(fetch)
    .mockImplementation(async (url) => Response.json(RESPONSES[new URL(url).pathname] ?? {}));
  fireEvent.press(await screen.findByRole('button', { name: 'Take a photo' }, RENDER_TIMEOUT));
  await screen.findByRole('button', { name: 'Submit' });
}

async function submitPhoto() {
  fireEvent.press(screen.getByRole('button', { name: 'Submit' }));
  await screen.findByText(/It’s too dark/, {}, RENDER_TIMEOUT);
  const [, request] = jest.mocked(fetch).mock.calls.find(([url]) => url.endsWith('/reading'));
  return JSON.parse(request.body);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest
    .mocked(ImagePicker.openCamera)
    .mockResolvedValue({ path: '/original.jpg', width: 3024, height: 4032 });
  jest
    .mocked(ImagePicker.openCropper)
    .mockResolvedValue({ path: '/cropped.jpg', width: 1200, height: 1600 });
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(manipulatorContext);
  jest
    .spyOn(File.prototype, 'upload')
    .mockResolvedValue({ status: 200, body: JSON.stringify({ id: IMAGE_REF }) });
});

test('asks the cropper for the photo’s own shape, within 1600 px', async () => {
  await phonePhotos.pickPhoto(CAMERA_REQUEST);

  expect(ImagePicker.openCropper).toHaveBeenCalledWith(
    expect.objectContaining({ path: '/original.jpg', width: 1200, height: 1600 }),
  );
});

test('scales down a crop that comes back too large', async () => {
  jest
    .mocked(ImagePicker.openCropper)
    .mockResolvedValue({ path: '/cropped.png', width: 4000, height: 3000 });

  await phonePhotos.pickPhoto(CAMERA_REQUEST);

  expect(manipulatorContext.resize).toHaveBeenCalledWith({ width: 1600 });
});

test('cancelling is not a failure', async () => {
  rejectCamera('E_PICKER_CANCELLED');

  expect(await phonePhotos.pickPhoto(CAMERA_REQUEST)).toEqual({ status: 'cancelled' });
});

test('deletes the camera’s original and the cropper’s output', async () => {
  await phonePhotos.pickPhoto(CAMERA_REQUEST);

  expect(jest.mocked(ImagePicker.cleanSingle).mock.calls).toEqual([
    ['/original.jpg'],
    ['/cropped.jpg'],
  ]);
});

test('deletes the camera’s original when cropping is cancelled', async () => {
  jest.mocked(ImagePicker.openCropper).mockRejectedValue(createPickerError('E_PICKER_CANCELLED'));

  await phonePhotos.pickPhoto(CAMERA_REQUEST);

  expect(jest.mocked(ImagePicker.cleanSingle).mock.calls).toEqual([['/original.jpg']]);
});

test('never deletes a photo of the library', async () => {
  jest
    .mocked(ImagePicker.openPicker)
    .mockResolvedValue({ path: '/DCIM/hand.jpg', width: 3024, height: 4032 });

  await phonePhotos.pickPhoto({ source: 'library', cropTitle: 'Crop' });

  expect(jest.mocked(ImagePicker.cleanSingle).mock.calls).toEqual([['/cropped.jpg']]);
});

test('deletes picked photos', async () => {
  const { photo } = await phonePhotos.pickPhoto(CAMERA_REQUEST);
  expect(new File(photo.uri).exists).toBe(true);

  phonePhotos.deletePickedPhotos();

  expect(new File(photo.uri).exists).toBe(false);
});

test('the cache keeps only the photos that it is told to retain', async () => {
  const keptUri = await phonePhotos.cache.save('kept', new ArrayBuffer(4));
  await phonePhotos.cache.save('dropped', new ArrayBuffer(4));

  await phonePhotos.cache.retainOnly(['kept']);

  expect(await phonePhotos.cache.getUri('kept')).toBe(keptUri);
  expect(await phonePhotos.cache.getUri('dropped')).toBeUndefined();
});

test('a refused camera permission offers the library and Settings', async () => {
  const openSettings = jest.fn();
  rejectCamera('E_NO_CAMERA_PERMISSION');
  await renderApp('/palm', { device: { photos: phonePhotos, openSettings } });

  fireEvent.press(await screen.findByRole('button', { name: 'Take a photo' }, RENDER_TIMEOUT));
  fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

  expect(openSettings).toHaveBeenCalled();
  expect(screen.getByRole('button', { name: 'Choose from library' })).toBeEnabled();
});

test('uploads through the file system, because Expo’s fetch rejects a file URI in a form', async () => {
  await takePhoto('/palm', { device: { photos: phonePhotos } });

  expect(await submitPhoto()).toMatchObject({ kind: 'palm', imageRef: IMAGE_REF });
  expect(File.prototype.upload).toHaveBeenCalledWith(
    'https://api.invalid/images',
    expect.objectContaining({
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      headers: expect.objectContaining({ Authorization: 'Bearer token' }),
    }),
  );
  expect(fetch).not.toHaveBeenCalledWith('https://api.invalid/images', expect.anything());
});

test('a compass heading just short of north is sent as a facing of 0', async () => {
  const compass = {
    async watchHeading(onHeading) {
      onHeading({ degrees: 359.7, needsCalibration: false });
      return { status: 'active', remove: jest.fn() };
    },
  };
  await takePhoto('/room', { device: { photos: phonePhotos, compass } });

  fireEvent.press(screen.getByRole('radio', { name: 'Bedroom' }));
  fireEvent.press(screen.getByRole('button', { name: 'Use the compass' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Use this facing' }));

  expect((await submitPhoto()).inputs).toEqual({ roomType: 'bedroom', facing: 0 });
});
