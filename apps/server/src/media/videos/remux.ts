import {
  EncodedAudioPacketSource,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  FilePathTarget,
  Output,
  type AudioCodec,
  type EncodedPacket,
  type InputAudioTrack,
  type InputTrack,
  type InputVideoTrack,
  type OutputFormat,
  type VideoCodec,
} from 'mediabunny';

export interface Tracks {
  video: { track: InputVideoTrack; codec: VideoCodec };
  audio?: { track: InputAudioTrack; codec: AudioCodec };
}

interface Lane {
  packets: AsyncGenerator<EncodedPacket, void>;
  add: (packet: EncodedPacket) => Promise<void>;
  next: EncodedPacket | void;
}

/** The count of a track's packets and the moment that the last one ends, whatever the file's header says. */
export async function measureTrack(track: InputTrack) {
  let count = 0;
  let end = 0;
  for await (const packet of new EncodedPacketSink(track).packets(undefined, undefined, { metadataOnly: true })) {
    count++;
    end = Math.max(end, packet.timestamp + packet.duration);
  }
  return { count, end };
}

export async function addVideoTrack(output: Output, { track, codec }: Tracks['video'], maximumPacketCount: number) {
  const source = new EncodedVideoPacketSource(codec);
  output.addVideoTrack(source, {
    rotation: await track.getRotation(),
    flip: await track.getFlip(),
    maximumPacketCount,
  });
  const decoderConfig = (await track.getDecoderConfig()) ?? undefined;
  return (packet: EncodedPacket) => source.add(packet, { decoderConfig });
}

async function addAudioTrack(output: Output, { track, codec }: Required<Tracks>['audio'], maximumPacketCount: number) {
  const source = new EncodedAudioPacketSource(codec);
  output.addAudioTrack(source, { maximumPacketCount });
  const decoderConfig = (await track.getDecoderConfig()) ?? undefined;
  return (packet: EncodedPacket) => source.add(packet, { decoderConfig });
}

async function openLane(track: InputTrack, addTrack: (count: number) => Promise<Lane['add']>): Promise<Lane> {
  const { count } = await measureTrack(track);
  const packets = new EncodedPacketSink(track).packets();
  return { packets, add: await addTrack(count), next: (await packets.next()).value };
}

/** Copies the picture and the sound, unchanged, into a new file. Tags and data tracks, where locations live, stay out. */
export async function remux({ video, audio }: Tracks, format: OutputFormat, path: string) {
  const output = new Output({ format, target: new FilePathTarget(path) });
  const lanes = [await openLane(video.track, (count) => addVideoTrack(output, video, count))];
  if (audio) lanes.push(await openLane(audio.track, (count) => addAudioTrack(output, audio, count)));
  await output.start();

  // Always taking the earliest packet keeps the tracks side by side, so that playing can start before the end arrives.
  const timeOf = (lane: Lane) => (lane.next ? lane.next.timestamp : Infinity);
  for (;;) {
    const lane = lanes.reduce((earliest, other) => (timeOf(other) < timeOf(earliest) ? other : earliest));
    if (!lane.next) break;
    await lane.add(lane.next);
    lane.next = (await lane.packets.next()).value;
  }
  await output.finalize();
}
