import type { RecordingPlayback } from '@callega/core/api';
import type { AudioPlayer } from 'expo-audio';
import { useCallback, useEffect, useRef, useState } from 'react';

import { showToast } from '../../../components';
import { callFunction } from '../../../services/callFunction';
import { useServices } from '../../../services/ServicesContext';

const URL_RENEWAL_MARGIN_MS = 60_000;

interface RecordingSource {
  /** Null until the signed URL has been loaded. */
  playback: RecordingPlayback | null;
  /** Loads a new signed URL into the player, unless the current one is still usable. */
  loadSource(): Promise<void>;
}

export function useRecordingSource(callId: string, player: AudioPlayer): RecordingSource {
  const { functions, clock } = useServices();
  const [playback, setPlayback] = useState<RecordingPlayback | null>(null);
  const renewalTimeMsRef = useRef(0);
  const pendingRequestRef = useRef<Promise<void> | null>(null);

  useEffect(() => {
    const subscription = player.addListener('playbackStatusUpdate', ({ error }) => {
      if (!error) return;
      renewalTimeMsRef.current = 0;
      showToast('The recording could not be loaded. Tap play to try again.');
    });
    return () => subscription.remove();
  }, [player]);

  const loadSource = useCallback(async () => {
    async function replaceSource(): Promise<void> {
      const newPlayback = await callFunction(functions, 'getRecordingUrl', { callId });
      player.replace({ uri: newPlayback.url });
      renewalTimeMsRef.current = Date.parse(newPlayback.expiresAt) - URL_RENEWAL_MARGIN_MS;
      setPlayback(newPlayback);
    }

    if (clock.now().getTime() < renewalTimeMsRef.current) return;
    // Concurrent callers share one request, so their seeks keep their order.
    pendingRequestRef.current ??= replaceSource().finally(() => {
      pendingRequestRef.current = null;
    });
    await pendingRequestRef.current;
  }, [callId, clock, functions, player]);

  return { playback, loadSource };
}
