import type { RecordingPlayback } from '@callega/core/api';
import type { Call } from '@callega/core/documents';
import { type AudioPlayer, setAudioModeAsync, useAudioPlayer } from 'expo-audio';
import { useIsFocused } from 'expo-router';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useCallback,
  useEffect,
  useMemo,
  useState,
} from 'react';

import { showToast } from '../../../components';
import { callFunction } from '../../../services/callFunction';
import { useServices } from '../../../services/ServicesContext';
import { showRequestError } from '../../../services/showErrors';
import { useIsOnline } from '../../../services/useIsOnline';
import { useCallState } from '../../dialer/CallProvider';
import { hasLiveCall } from '../../dialer/callState';

/** expo-audio deactivates the audio session on pause, which would silence a call that starts. */
const PLAYER_OPTIONS = { updateInterval: 200, keepAudioSessionActive: true };
const URL_RENEWAL_MARGIN_MS = 60_000;

interface RecordingPlayer {
  player: AudioPlayer;
  /** Null until the signed URL has been loaded. */
  playback: RecordingPlayback | null;
  hasRecording: boolean;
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
  const { functions, clock } = useServices();
  const player = useAudioPlayer(null, PLAYER_OPTIONS);
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const isCallLive = useCallState(hasLiveCall);
  const [playback, setPlayback] = useState<RecordingPlayback | null>(null);
  const hasRecording = call.recordingUrl !== null && call.recordingDeletedAt === null;

  const loadRecording = useCallback(
    () =>
      callFunction(functions, 'getRecordingUrl', { callId: call.id }).then((loadedPlayback) => {
        player.replace({ uri: loadedPlayback.url });
        setPlayback(loadedPlayback);
      }),
    [call.id, functions, player],
  );

  const shouldPreload = hasRecording && isOnline && playback === null;
  useEffect(() => {
    // playFrom repeats a failed request and reports its error.
    if (shouldPreload) loadRecording().catch(() => undefined);
  }, [loadRecording, shouldPreload]);

  const mustPause = isCallLive || !isFocused || !hasRecording;
  useEffect(() => {
    if (mustPause && player.playing) player.pause();
  }, [mustPause, player]);

  const recordingPlayer = useMemo(() => {
    async function playFrom(positionMs: number): Promise<void> {
      if (isCallLive) return showToast('You can play this recording after your call.');
      if (!isOnline) return showToast('No connection – recordings need internet');
      if (!hasRecording) return showToast('The recording is not ready yet.');
      try {
        const remainingMs = playback ? Date.parse(playback.expiresAt) - clock.now().getTime() : 0;
        if (remainingMs < URL_RENEWAL_MARGIN_MS) await loadRecording();
        await setAudioModeAsync({ playsInSilentMode: true });
        await player.seekTo(positionMs / 1000);
        player.play();
      } catch (error) {
        showRequestError(error);
      }
    }
    return { player, playback, hasRecording, playFrom };
  }, [clock, hasRecording, isCallLive, isOnline, loadRecording, playback, player]);

  return <PlayerContext value={recordingPlayer}>{children}</PlayerContext>;
}

export function useRecordingPlayer(): RecordingPlayer {
  const recordingPlayer = use(PlayerContext);
  if (recordingPlayer === null)
    throw new Error('useRecordingPlayer must be called below PlayerProvider');
  return recordingPlayer;
}
