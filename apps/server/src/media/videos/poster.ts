import { BufferTarget, EncodedPacketSink, Mp4OutputFormat, Output } from 'mediabunny';
import { addVideoTrack, type Tracks } from './remux';
import { loadWasmFfmpeg } from './wasmFfmpeg';

/** Many clips open on black, or on the ground. */
const POSTER_AT_SEC = 2;

/** An upright PNG of one key frame. ffmpeg is given only that frame, since it holds its whole input in memory. */
export async function extractPoster(video: Tracks['video']): Promise<Uint8Array> {
  const packets = new EncodedPacketSink(video.track);
  const verified = { verifyKeyPackets: true };
  const frame = (await packets.getKeyPacket(POSTER_AT_SEC, verified)) ?? (await packets.getFirstKeyPacket(verified));
  if (!frame) throw new Error('The video has no key frame');

  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
  const add = await addVideoTrack(output, video, 1);
  await output.start();
  await add(frame.clone({ timestamp: 0, duration: 1 }));
  await output.finalize();

  const ffmpeg = await loadWasmFfmpeg();
  ffmpeg.FS.writeFile('frame.mp4', new Uint8Array(output.target.buffer!));
  const squarePixels = ['-vf', 'scale=iw*sar:ih'];
  ffmpeg.exec('-i', 'frame.mp4', '-frames:v', '1', ...squarePixels, '-compression_level', '0', 'poster.png');
  return ffmpeg.FS.readFile('poster.png');
}
