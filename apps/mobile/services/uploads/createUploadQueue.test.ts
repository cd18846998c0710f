import { settle } from '@/testing/until';
import { createUploadQueue } from './createUploadQueue';

test('two uploads run at once, and one that never ends holds up none of the rest', async () => {
  const inTurn = createUploadQueue();
  const started: string[] = [];
  inTurn(() => new Promise(() => started.push('video')));
  for (const photo of ['a', 'b', 'c']) inTurn(async () => void started.push(photo));

  expect(started).toEqual(['video', 'a']);
  await settle();
  expect(started).toEqual(['video', 'a', 'b', 'c']);
});
