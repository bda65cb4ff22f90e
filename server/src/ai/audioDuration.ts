import {
  BufferSource,
  EncodedPacketSink,
  Input,
  Logging,
  LogLevel,
  MP3,
  MP4,
  WAVE,
  WEBM,
} from 'mediabunny';

/** The shortest Opus frame. Counting no packet as shorter bounds the number of packets read. */
const MIN_PACKET_SECONDS = 0.0025;

// The library's warnings about a malformed file go to the console, bypassing the server's logger.
Logging.level = LogLevel.Silent;

/**
 * The duration in seconds, or `maxSeconds` if it is longer. Rejects unless `bytes` holds exactly one
 * track, of audio. Sums the packets, because the header of a fragmented MP4 covers only its first
 * fragment, and that of a streamed WebM states no duration.
 */
export async function measureAudioDuration(bytes: Buffer, maxSeconds: number): Promise<number> {
  const input = new Input({ source: new BufferSource(bytes), formats: [MP4, WEBM, WAVE, MP3] });
  const [track, ...otherTracks] = await input.getTracks();
  if (!track?.isAudioTrack() || otherTracks.length > 0) {
    throw new Error('Expected exactly one track, of type audio');
  }
  const sink = new EncodedPacketSink(track);
  let seconds = 0;
  for await (const packet of sink.packets(undefined, undefined, { metadataOnly: true })) {
    seconds += Math.max(packet.duration, MIN_PACKET_SECONDS);
    if (seconds >= maxSeconds) return maxSeconds;
  }
  return seconds;
}
