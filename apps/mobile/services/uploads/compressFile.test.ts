import { isRunningInExpoGo } from 'expo';
import { compressFile } from './compressFile';

test.each([
  ['an installed build compresses a video', false, 'file:///small.mp4'],
  ['Expo Go, which has no compressor, leaves a video as it is', true, 'file:///IMG_2.mov'],
])('%s', async (_, inExpoGo, uri) => {
  isRunningInExpoGo.mockReturnValue(inExpoGo);
  expect(await compressFile({ kind: 'video', uri: 'file:///IMG_2.mov' })).toEqual({ kind: 'video', uri });
});
