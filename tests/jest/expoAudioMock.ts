import { useState } from 'react';
import { createStore, useStore } from 'zustand';

/** A player whose position changes only by seeking. */
class FakeAudioPlayer {
  readonly statusStore = createStore(() => ({ playing: false, currentTime: 0 }));
  private source: { uri: string } | null = null;

  get playing() {
    return this.statusStore.getState().playing;
  }

  addListener(_eventName: 'playbackStatusUpdate', listener: (status: object) => void) {
    return { remove: this.statusStore.subscribe(listener) };
  }

  replace(source: { uri: string }) {
    this.source = source;
  }

  setPlaybackRate() {}

  play() {
    this.statusStore.setState({ playing: this.source !== null });
  }

  pause() {
    this.statusStore.setState({ playing: false });
  }

  async seekTo(currentTime: number) {
    this.statusStore.setState({ currentTime });
  }
}

export function useAudioPlayer() {
  const [player] = useState(() => new FakeAudioPlayer());
  return player;
}

export function useAudioPlayerStatus(player: FakeAudioPlayer) {
  return useStore(player.statusStore);
}

export async function setAudioModeAsync() {}
