import { VisionCamera } from 'react-native-vision-camera';
import { qrScanner } from './scanner';

jest.mock('react-native-vision-camera', () => ({ VisionCamera: {} }));

function setPermission(cameraPermissionStatus, isRequestGranted) {
  const requestCameraPermission = jest.fn().mockResolvedValue(isRequestGranted);
  Object.assign(VisionCamera, { cameraPermissionStatus, requestCameraPermission });
  return requestCameraPermission;
}

test('a granted permission is not requested again', async () => {
  const requestCameraPermission = setPermission('authorized', true);
  expect(await qrScanner.requestPermission()).toBe('granted');
  expect(requestCameraPermission).not.toHaveBeenCalled();
});

test.each([
  [true, 'granted'],
  [false, 'denied'],
])('a request that resolves to %s is %s', async (isRequestGranted, expected) => {
  setPermission('not-determined', isRequestGranted);
  expect(await qrScanner.requestPermission()).toBe(expected);
});
