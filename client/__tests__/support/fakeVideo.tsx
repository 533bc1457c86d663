import { readFileSync } from 'node:fs';
import { useMemo } from 'react';
import { Text } from 'react-native';

// expo-video over the fake camera's files, which play only once the camera has closed them.

export const CLOSED_MARK = 'moov';

export function createVideoPlayer(uri) {
  const listeners = new Set();
  const player = {
    uri,
    status: 'loading',
    duration: 0,
    play() {},
    release() {},
    addListener(_, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
  setTimeout(() => {
    const [, seconds] = readFileSync(uri, 'latin1').split(CLOSED_MARK);
    Object.assign(
      player,
      seconds ? { status: 'readyToPlay', duration: Number(seconds) } : { status: 'error' }
    );
    listeners.forEach((listener) => listener({ status: player.status }));
  });
  return player;
}

export const useVideoPlayer = (uri) => useMemo(() => createVideoPlayer(uri), [uri]);

export const VideoView = ({ player }) => <Text>Playing {player.uri}</Text>;
