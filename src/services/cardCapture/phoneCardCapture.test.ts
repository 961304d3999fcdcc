import { captureRef } from 'react-native-view-shot';

import { createPhoneCardCapture } from './phoneCardCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => 'AQID') }));

test('captures the view as PNG bytes, without a temporary file', async () => {
  const view = {};
  expect(await createPhoneCardCapture().capturePng(view)).toEqual(Uint8Array.of(1, 2, 3));
  expect(captureRef).toHaveBeenCalledWith(view, { format: 'png', result: 'base64' });
});
