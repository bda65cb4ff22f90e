import { useEffect, useState } from 'react';

import { cachedMediaSizes } from './fakeMediaCache';

// Replaces expo-audio.

export const RECORDING_URI = 'file:///cache/Audio/recording.m4a';

let activeListener;

export function emitRecordingStatus(status = {}) {
  activeListener?.({ isFinished: true, hasError: false, url: RECORDING_URI, ...status });
}

export const recorder = {
  uri: RECORDING_URI,
  prepareToRecordAsync: jest.fn(async () => void cachedMediaSizes.set(RECORDING_URI, 100_000)),
  record: jest.fn(({ forDuration }) => void setTimeout(emitRecordingStatus, forDuration * 1000)),
  stop: jest.fn(() => Promise.resolve().then(emitRecordingStatus)),
};

export const RecordingPresets = {
  HIGH_QUALITY: { extension: '.m4a' },
  LOW_QUALITY: { extension: '.3gp' },
};
export const requestRecordingPermissionsAsync = jest.fn(async () => ({ granted: true }));
export const setAudioModeAsync = jest.fn(async () => {});
export const useAudioRecorderState = () => ({ durationMillis: 65_000 });

/** Like the real hook, it keeps the listener of the first render. */
export const useAudioRecorder = jest.fn(function useAudioRecorder(_options, listener) {
  const [firstListener] = useState(() => listener);
  useEffect(() => {
    activeListener = firstListener;
    return () => void (activeListener = undefined);
  }, [firstListener]);
  return recorder;
});
