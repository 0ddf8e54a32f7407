import { act, screen, waitFor } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { press, startApp, type } from './support/app';

let mockFileBytes = 0;
const mockUploads: unknown[] = [];

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: async () => null,
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  launchImageLibraryAsync: async () => ({
    assets: [{ uri: 'file:///a.heic', width: 4000, height: 3000, mimeType: 'image/heic' }],
  }),
}));
jest.mock('expo-image-manipulator', () => {
  const image = { saveAsync: async () => ({ uri: 'file:///b.jpg', width: 1536, height: 2048 }), release() {} };
  const context = {
    crop: () => context,
    resize: jest.fn(),
    rotate: jest.fn(),
    renderAsync: async () => image,
    release() {},
  };
  return { ImageManipulator: { manipulate: () => context }, SaveFormat: { JPEG: 'jpeg', PNG: 'png' } };
});
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function (...parts: string[]) {
    return { uri: parts.join('/'), size: mockFileBytes, move: async () => {} };
  },
}));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1.pdf' })) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

// Only a phone can send a file by its address, so the upload ends here and a flat of 40 × 20 comes back.
jest.mock('@/lib/analysis/server-analysis', () => {
  const outline = require('@billetwise/core').rectangleRing(40, 20);
  const image = { widthPx: 1536, heightPx: 2048 };
  const result = {
    unit: 'mm',
    outline,
    holes: [],
    sizes: [],
    confidence: 1,
    image,
    toImage: [32, 0, 0, -32, 768, 1024],
  };
  const request = async ({ body }: { body?: { getParts(): unknown[] } }) => {
    if (body) mockUploads.push(body.getParts());
    return { ok: true, data: { id: 'a', status: 'done', result } };
  };
  return { serverAnalysis: () => jest.requireActual('@/lib/analysis/server-analysis').serverAnalysis({ request }) };
});

const showsArea = (text: string) =>
  waitFor(() => expect(screen.getAllByTestId('figure-areaMm2')[0]).toHaveTextContent(text));

test('a photo is picked, sent, corrected and shared as a PDF', async () => {
  global.FormData = require('react-native/Libraries/Network/FormData').default;
  await startApp('Read Drawing');
  await press('Take photo');
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  await press('Pick image');
  await press('Rotate');
  mockFileBytes = 11e6;
  await press('Read');
  await screen.findByText(/still over 10 MB/);
  mockFileBytes = 1e6;
  await press('Read');
  await showsArea('800.0');
  expect(ImageManipulator.manipulate('').resize).toHaveBeenLastCalledWith({ width: 2048, height: 1536 });
  expect(ImageManipulator.manipulate('').rotate).toHaveBeenLastCalledWith(90);
  expect(mockUploads).toMatchObject([
    [
      { fieldName: 'kind', string: 'drawing' },
      { fieldName: 'image', uri: 'file:///b.jpg', name: 'image.jpeg', type: 'image/jpeg' },
    ],
  ]);

  // The canvas shows 4 points to the millimetre, and the upper right corner at (243, 88).
  await act(async () => {
    const drag = getByGestureTestId('canvas-drag');
    const scroll = { fail: jest.fn() };
    for (const x of [163, 243]) drag.handlers.onTouchesDown({ changedTouches: [{ x, y: 88 }] }, scroll);
    expect(scroll.fail).toHaveBeenCalledTimes(1);
    fireGestureHandler(
      drag,
      [88, 80, 48, 48].map((y) => ({ x: 243, y })),
    );
  });
  await showsArea('1000.0');
  await press('Undo');
  await type('Overall width', '20');
  await showsArea('200.0');

  await press('Share');
  await press('Share PDF');
  const pdf = expect.objectContaining({ mimeType: 'application/pdf' });
  await waitFor(() => expect(shareAsync).toHaveBeenCalledWith('file:///cache/Custom 20 × 10 mm, Brass.pdf', pdf));
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: expect.stringContaining('1.70 kg/m') }),
  );
});
