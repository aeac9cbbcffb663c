import { act, render, screen } from '@testing-library/react-native';
import encodeQR from 'qr';
import { QrCamera } from './QrCamera.android';

const mockTakeSnapshot = jest.fn();
jest.mock('react-native-vision-camera', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  return {
    Camera({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ takeSnapshot: mockTakeSnapshot }));
      return createElement('Camera', props);
    },
  };
});

const LINK = 'waxwing://contact/abcdefghijklmnopqrstuvwxyz@chat.example.org';
const BLANK_PIXELS = Array(100).fill(Array(100).fill(false));

/** `pixels` holds true for black. */
function createImage(pixels) {
  const rgba = pixels
    .flat()
    .flatMap((isBlack) => (isBlack ? [0, 0, 0, 255] : [255, 255, 255, 255]));
  const size = { width: pixels.length, height: pixels.length };
  const image = {
    ...size,
    resizeAsync: async () => image,
    toRawPixelDataAsync: async () => ({ ...size, buffer: Uint8Array.from(rgba).buffer }),
    dispose: jest.fn(),
  };
  return image;
}

function createCodeImage(text) {
  return createImage(encodeQR(text, 'raw', { scale: 3, border: 4 }));
}

function startCamera() {
  const props = { isActive: true, onScan: jest.fn(), onError: jest.fn() };
  render(<QrCamera {...props} />);
  act(() => screen.root.props.onPreviewStarted());
  return props;
}

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

beforeEach(() => {
  jest.useFakeTimers();
  mockTakeSnapshot.mockReset();
});

test.each([LINK, 'Grüße, 世界'])('scanning continues until a frame shows %s', async (text) => {
  mockTakeSnapshot.mockResolvedValueOnce(createImage(BLANK_PIXELS));
  mockTakeSnapshot.mockResolvedValueOnce(createCodeImage(text));
  const { onScan } = startCamera();
  await advanceTime(400);
  expect(onScan.mock.calls).toEqual([[text]]);
});

test('one failed snapshot is not an error', async () => {
  mockTakeSnapshot.mockRejectedValueOnce(new Error('not ready'));
  mockTakeSnapshot.mockResolvedValue(createImage(BLANK_PIXELS));
  const { onError } = startCamera();
  await advanceTime(5000);
  expect(onError).not.toHaveBeenCalled();
});

test('snapshots that keep failing are reported once', async () => {
  mockTakeSnapshot.mockRejectedValue(new Error('not ready'));
  const { onError } = startCamera();
  await advanceTime(5000);
  expect(onError).toHaveBeenCalledTimes(1);
});

test('a frame that arrives after the camera was deactivated ends the scan', async () => {
  let resolveSnapshot;
  mockTakeSnapshot.mockReturnValue(new Promise((resolve) => (resolveSnapshot = resolve)));
  const props = startCamera();
  await advanceTime(200);
  screen.rerender(<QrCamera {...props} isActive={false} />);
  resolveSnapshot(createCodeImage(LINK));
  await advanceTime(1000);
  expect(props.onScan).not.toHaveBeenCalled();
  expect(mockTakeSnapshot).toHaveBeenCalledTimes(1);
});
