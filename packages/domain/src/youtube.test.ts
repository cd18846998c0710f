import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readYoutubeUrl } from './youtube';

test.each([
  ['https://www.youtube.com/@yard', 'https://www.youtube.com/@yard'],
  [' HTTPS://YouTube.com/watch?v=aB1 ', 'https://youtube.com/watch?v=aB1'],
  ['https://m.youtube.com/c/redirected', 'https://m.youtube.com/c/redirected'],
  ['https://youtu.be/aB1', 'https://youtu.be/aB1'],
])('%s is accepted', (typed, value) => {
  expect(readYoutubeUrl(typed)).toEqual({ ok: true, value });
});

test.each([
  'http://example.com',
  'http://youtube.com/@yard',
  'https://youtube.com.example.com/',
  'https://notyoutube.com/',
  'https://youtube.com@example.com/',
  'https://jo:secret@youtube.com/',
  'https://youtube.com:8443/',
  'https://www.youtube.com/redirect?q=https://example.com',
  'https://www.youtube.com//%52edirect/?q=x',
  'https://www.youtube.com/a/../redirect',
  'javascript:alert(1)//youtube.com',
  'my channel',
])('%s is refused', (typed) => {
  expect(readYoutubeUrl(typed)).toEqual({ ok: false, message: 'Enter an https link on youtube.com or youtu.be' });
});

test('whatever is accepted leads to YouTube over https', () => {
  const piece = fc.constantFrom('.', '/', '\\', '@', ':', '#', '?', '%', '\t', '443', 'example.com', 'youtu.be');
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 6 }), (pieces) => {
      const reading = readYoutubeUrl(`https://youtube.com${pieces.join('')}`);
      if (reading.ok) expect(reading.value).toMatch(/^https:\/\/(youtube\.com|youtu\.be)\//);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
