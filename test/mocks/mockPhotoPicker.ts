import { ImageManipulator, type ImageManipulatorContext } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

interface PhotoPickerOptions {
  /** Empty when the user cancels. */
  assets: ImagePicker.ImagePickerAsset[];
  isCameraAllowed?: boolean;
}

/** Requires `jest.mock('expo-image-picker')`. A re-encoded photo keeps its URI. */
export function mockPhotoPicker({ assets, isCameraAllowed = true }: PhotoPickerOptions) {
  const result: ImagePicker.ImagePickerResult =
    assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue(result);
  jest.mocked(ImagePicker.launchCameraAsync).mockResolvedValue(result);
  jest
    .mocked(ImagePicker.requestCameraPermissionsAsync)
    .mockResolvedValue({ granted: isCameraAllowed } as ImagePicker.PermissionResponse);

  const resize = jest.fn();
  const saveAsync = jest.fn();
  jest.spyOn(ImageManipulator, 'manipulate').mockImplementation((uri) => {
    const image = { saveAsync: saveAsync.mockResolvedValue({ uri }), release: jest.fn() };
    const context: Partial<ImageManipulatorContext> = {
      resize,
      renderAsync: jest.fn().mockResolvedValue(image),
      release: jest.fn(),
    };
    return context as ImageManipulatorContext;
  });
  return { resize, saveAsync };
}
