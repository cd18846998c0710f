import { MEDIA_LIMITS } from '@horse-marketplace/domain/limits';
import { FilePathSource, Input, MATROSKA, MP4, Mp4OutputFormat, QTFF, WEBM, WebMOutputFormat } from 'mediabunny';
import { writeFile } from 'node:fs/promises';
import { isCutOff } from '../isCutOff';
import { extractPoster } from './poster';
import { measureTrack, remux, type Tracks } from './remux';

export type VideoOutcome =
  | { refusal: 'tooLong' | 'unsupportedCodec' | 'damaged' }
  | {
      container: 'mp4' | 'webm';
      durationSec: number;
      width: number;
      height: number;
      hasPoster: boolean;
      playsEverywhere: boolean;
    };

const mp4 = new Mp4OutputFormat({ fastStart: 'reserve' });
const webm = new WebMOutputFormat();

/** A clip is refused rather than silenced when none of its sound can be kept. */
async function chooseTracks(input: Input): Promise<Tracks | undefined> {
  const track = await input.getPrimaryVideoTrack();
  const codec = await track?.getCodec();
  if (!track || !codec) return undefined;
  const video = { track, codec };

  const sounds = await input.getAudioTracks();
  for (const track of sounds) {
    const codec = await track.getCodec();
    if (!codec || !mp4.getSupportedAudioCodecs().includes(codec)) continue;
    return (await track.getFirstTimestampOrNull()) === null ? { video } : { video, audio: { track, codec } };
  }
  return sounds.length === 0 ? { video } : undefined;
}

/** Checks a video, and writes a copy with no metadata and a poster. It throws on a file that cannot be read. */
export async function cleanVideo(source: string, target: string, poster: string): Promise<VideoOutcome> {
  const input = new Input({ source: new FilePathSource(source), formats: [MP4, QTFF, WEBM, MATROSKA] });
  try {
    if ((await isCutOff(source)) || (await input.getTracks()).length === 0) return { refusal: 'damaged' };
    const tracks = await chooseTracks(input);
    if (!tracks) return { refusal: 'unsupportedCodec' };
    const { video, audio } = tracks;

    const kept = audio ? [video, audio] : [video];
    const seconds = Math.max(...(await Promise.all(kept.map(async ({ track }) => (await measureTrack(track)).end))));
    if (Math.round(seconds) > MEDIA_LIMITS.video.seconds) return { refusal: 'tooLong' };

    // A WebM has no boxes to check, so only its stated length can show that the end is missing.
    const isWebm = (await input.getFormat()) === WEBM;
    if (isWebm && ((await input.getDurationFromMetadata()) ?? 0) > seconds + 1) return { refusal: 'damaged' };

    // Browsers play VP8 and Vorbis only from a WebM.
    const container = isWebm && kept.every(({ codec }) => webm.getSupportedCodecs().includes(codec)) ? 'webm' : 'mp4';
    await remux(tracks, { mp4, webm }[container], target);

    // The WebAssembly ffmpeg has no AV1 decoder.
    const hasPoster = video.codec !== 'av1';
    if (hasPoster) await writeFile(poster, await extractPoster(video));

    return {
      container,
      durationSec: Math.max(1, Math.round(seconds)),
      width: await video.track.getDisplayWidth(),
      height: await video.track.getDisplayHeight(),
      hasPoster,
      playsEverywhere: video.codec === 'avc' && (!audio || audio.codec === 'aac'),
    };
  } finally {
    input.dispose();
  }
}
