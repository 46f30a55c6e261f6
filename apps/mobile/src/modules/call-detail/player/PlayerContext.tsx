import type { RecordingPlayback } from '@callega/core/api';
import type { Call } from '@callega/core/documents';
import { type AudioPlayer, setAudioModeAsync, useAudioPlayer } from 'expo-audio';
import { useIsFocused } from 'expo-router';
import { createContext, type ReactElement, type ReactNode, use, useEffect, useMemo } from 'react';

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

interface RecordingPlayer {
  player: AudioPlayer;
  playback: RecordingPlayback | null;
  hasRecording: boolean;
  seekTo(positionMs: number): Promise<void>;
  playFrom(positionMs: number): Promise<void>;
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

  const shouldPreload = hasRecording && isOnline && playback === null;
  useEffect(() => {
    // playFrom repeats a failed request and reports its error.
    if (shouldPreload) loadSource().catch(() => undefined);
  }, [loadSource, shouldPreload]);

  const recordingPlayer = useMemo(() => {
    function seekTo(positionMs: number): Promise<void> {
      return player.seekTo(positionMs / 1000, SEEK_TOLERANCE_MS, SEEK_TOLERANCE_MS);
    }

    async function playFrom(positionMs: number): Promise<void> {
      if (isCallLive) return showToast('You can play this recording after your call.');
      if (!isOnline) return showToast('No connection – recordings need internet');
      if (!hasRecording) return showToast('The recording is not ready yet.');
      try {
        await loadSource();
        // Changing the audio mode during a call would turn its microphone off.
        if (!canPlayRef.current) return;
        await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
        await seekTo(positionMs);
        if (canPlayRef.current) player.play();
      } catch (error) {
        if (canPlayRef.current) showRequestError(error);
      }
    }

    return { player, playback, hasRecording, seekTo, playFrom };
  }, [canPlayRef, hasRecording, isCallLive, isOnline, loadSource, playback, player]);

  return <PlayerContext value={recordingPlayer}>{children}</PlayerContext>;
}

export function useRecordingPlayer(): RecordingPlayer {
  const recordingPlayer = use(PlayerContext);
  if (recordingPlayer === null) {
    throw new Error('useRecordingPlayer must be called below PlayerProvider');
  }
  return recordingPlayer;
}
