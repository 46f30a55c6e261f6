import type { RecordingPlayback } from '@callega/core/api';
import type { Call } from '@callega/core/documents';
import { type AudioPlayer, setAudioModeAsync, useAudioPlayer } from 'expo-audio';
import { useIsFocused } from 'expo-router';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useMemo,
  useState,
} from 'react';

import { showToast } from '../../../components';
import { showRequestError } from '../../../services/showErrors';
import { useIsOnline } from '../../../services/useIsOnline';
import { useLiveCallState } from '../../dialer/CallProvider';
import { hasLiveCall } from '../../dialer/callState';
import { useForcedPause } from './useForcedPause';
import { useRecordingSource } from './useRecordingSource';

/** expo-audio deactivates the audio session on pause, which would silence a call that starts. */
const PLAYER_OPTIONS = { updateInterval: 200, keepAudioSessionActive: true };
/** The default tolerance on iOS is unbounded. */
const SEEK_TOLERANCE_MS = 0;
const OFFLINE_MESSAGE = 'No connection – recordings need internet';

interface Seek {
  positionMs: number;
  shouldPlay: boolean;
}

interface RecordingPlayer {
  player: AudioPlayer;
  playback: RecordingPlayback | null;
  hasRecording: boolean;
  /** The latest seek, for as long as the status of `player` may have an earlier position. */
  pendingSeek: Seek | null;
  /** The number of seeks started by `seekTo` and `playFrom`. */
  seekCount: number;
  seekTo(positionMs: number): void;
  playFrom(positionMs: number): void;
}

const PlayerContext = createContext<RecordingPlayer | null>(null);

export function PlayerProvider({
  call,
  children,
}: {
  call: Call;
  children: ReactNode;
}): ReactElement {
  const player = useAudioPlayer(null, PLAYER_OPTIONS);
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const isCallLive = useLiveCallState(hasLiveCall);
  const hasRecording = call.recordingUrl !== null && call.recordingDeletedAt === null;
  const { playback, loadSource } = useRecordingSource(call.id, player);
  const canPlayRef = useForcedPause(player, isCallLive || !isFocused || !hasRecording);
  const [pendingSeek, setPendingSeek] = useState<Seek | null>(null);
  const [seekCount, setSeekCount] = useState(0);

  const shouldPreload = hasRecording && isOnline && playback === null;
  useEffect(() => {
    // runSeek repeats a failed request and reports its error.
    if (shouldPreload) loadSource().catch(() => undefined);
  }, [loadSource, shouldPreload]);

  const recordingPlayer = useMemo(() => {
    async function startPlayback(): Promise<void> {
      // Changing the audio mode during a call would turn its microphone off.
      if (!canPlayRef.current) return;
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
      if (canPlayRef.current) player.play();
    }

    async function runSeek(seek: Seek): Promise<void> {
      const clearSeek = (): void => setPendingSeek((latest) => (latest === seek ? null : latest));
      setPendingSeek(seek);
      setSeekCount((count) => count + 1);
      try {
        await loadSource();
        await player.seekTo(seek.positionMs / 1000, SEEK_TOLERANCE_MS, SEEK_TOLERANCE_MS);
        // seekTo can resolve before the status has the new position.
        const subscription = player.addListener('playbackStatusUpdate', () => {
          subscription.remove();
          clearSeek();
        });
        if (seek.shouldPlay) await startPlayback();
      } catch (error) {
        clearSeek();
        if (canPlayRef.current) showRequestError(error);
      }
    }

    function seekTo(positionMs: number): void {
      if (!isOnline && playback === null) return showToast(OFFLINE_MESSAGE);
      void runSeek({ positionMs, shouldPlay: false });
    }

    function playFrom(positionMs: number): void {
      if (isCallLive) return showToast('You can play this recording after your call.');
      if (!isOnline) return showToast(OFFLINE_MESSAGE);
      if (!hasRecording) return showToast('The recording is not ready yet.');
      void runSeek({ positionMs, shouldPlay: true });
    }

    return { player, playback, hasRecording, pendingSeek, seekCount, seekTo, playFrom };
  }, [
    canPlayRef,
    hasRecording,
    isCallLive,
    isOnline,
    loadSource,
    pendingSeek,
    playback,
    player,
    seekCount,
  ]);

  return <PlayerContext value={recordingPlayer}>{children}</PlayerContext>;
}

export function useRecordingPlayer(): RecordingPlayer {
  const recordingPlayer = use(PlayerContext);
  if (recordingPlayer === null) {
    throw new Error('useRecordingPlayer must be called below PlayerProvider');
  }
  return recordingPlayer;
}
