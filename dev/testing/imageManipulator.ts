import { ImageManipulator, type ImageManipulatorContext } from 'expo-image-manipulator';

/**
 * Makes the native image module decode every file as an image of `size`. The URI of a saved file
 * ends in its JPEG quality.
 */
export function mockImageManipulator(size = { width: 4000, height: 3000 }) {
  const image = {
    ...size,
    saveAsync: jest.fn(async ({ compress }) => ({ uri: `file:///compressed/${compress}` })),
    release: jest.fn(),
  };
  const context = {
    crop: jest.fn(),
    resize: jest.fn(),
    renderAsync: jest.fn(async () => image),
    release: jest.fn(),
  };
  jest
    .spyOn(ImageManipulator, 'manipulate')
    .mockReturnValue(context as unknown as ImageManipulatorContext);
  return { context, image };
}
