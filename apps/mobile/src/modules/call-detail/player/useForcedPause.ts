import type { AudioPlayer } from 'expo-audio';
import { type RefObject, useEffect, useRef } from 'react';

/** Keeps `player` paused while `mustPause`. The returned ref is false then, and after unmounting. */
export function useForcedPause(player: AudioPlayer, mustPause: boolean): RefObject<boolean> {
  const canPlayRef = useRef(false);

  useEffect(() => {
    if (!mustPause) {
      canPlayRef.current = true;
      return () => {
        canPlayRef.current = false;
      };
    }
    player.pause();
    // expo-audio resumes a player by itself when the app returns to the foreground.
    const subscription = player.addListener('playbackStatusUpdate', ({ playing }) => {
      if (playing) player.pause();
    });
    return () => subscription.remove();
  }, [mustPause, player]);

  return canPlayRef;
}
