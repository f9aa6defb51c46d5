import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { images } from '../../../device/images';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockPickedPhoto({ width, height }) {
  const image = { saveAsync: async () => ({ uri: 'file:///shrunk.jpg' }), release: jest.fn() };
  const manipulation = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(manipulation);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///photo.heic', width, height }] });
  return manipulation;
}

test('shrinks the longer side of a large photo', async () => {
  const manipulation = mockPickedPhoto({ width: 3000, height: 4000 });

  await images.pickImage({ maxDimension: 512 });

  expect(manipulation.resize).toHaveBeenCalledWith({ height: 512 });
});

test('converts a small photo without enlarging it', async () => {
  const manipulation = mockPickedPhoto({ width: 300, height: 400 });

  expect(await images.pickImage({ maxDimension: 512 })).toEqual({ uri: 'file:///shrunk.jpg' });
  expect(manipulation.resize).not.toHaveBeenCalled();
});

test('returns nothing when the user cancels', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await images.pickImage({ maxDimension: 512 })).toEqual({});
});

test('reports a denied permission', async () => {
  ImagePicker.launchImageLibraryAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  expect(await images.pickImage({ maxDimension: 512 })).toEqual({ isDenied: true });
});
