import { millisecondsInHour } from 'date-fns/constants';
import { useAudioPlayerStatus } from 'expo-audio';
import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, PillButton, Text } from '../../../components';
import { formatTimer } from '../../../formatting/durations';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { spacing } from '../../../theme';
import { useRecordingPlayer } from './PlayerContext';
import { SKIP_DURATION_SEC, SkipButton } from './SkipButton';
import { Waveform } from './Waveform';

const PLAYBACK_RATES = [1, 1.5, 2];
/** Play restarts a recording that is paused this close to its end. */
const END_TOLERANCE_MS = 300;
const NO_PEAKS: number[] = [];

/** Playback pauses when the screen locks. */
function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** `callDurationSec` is shown until the recording's own duration is known. */
export function PlayerBar({ callDurationSec }: { callDurationSec: number }): ReactElement {
  const { player, playback, pendingSeek, seekTo, playFrom } = useRecordingPlayer();
  const { playing: isPlaying, currentTime } = useAudioPlayerStatus(player);
  const isCompact = useIsCompact();
  const [playbackRate, setPlaybackRate] = useState(1);
  const [scrubProgress, setScrubProgress] = useState<number | null>(null);

  const durationMs = playback?.durationMs ?? callDurationSec * 1000;
  const playerPositionMs = Math.min(durationMs, pendingSeek?.positionMs ?? currentTime * 1000);
  const positionMs = scrubProgress === null ? playerPositionMs : scrubProgress * durationMs;
  // Two times with hours are wider than a compact waveform.
  const displayedTimesMs =
    isCompact && durationMs >= millisecondsInHour ? [positionMs] : [positionMs, durationMs];

  useEffect(() => {
    // Also runs for each new source, which can reset the rate.
    if (playback !== null) player.setPlaybackRate(playbackRate, 'high');
  }, [playback, playbackRate, player]);

  function togglePlayback(): void {
    if (isPlaying) player.pause();
    else playFrom(durationMs - positionMs < END_TOLERANCE_MS ? 0 : positionMs);
  }

  function movePosition(targetMs: number): void {
    seekTo(Math.min(durationMs, Math.max(0, targetMs)));
  }

  function skipInterval(direction: 1 | -1): void {
    movePosition(positionMs + direction * SKIP_DURATION_SEC * 1000);
  }

  function selectNextRate(): void {
    setPlaybackRate(PLAYBACK_RATES.find((rate) => rate > playbackRate) ?? 1);
  }

  return (
    <View style={styles.bar}>
      {isPlaying && <KeepAwake />}
      <IconButton
        label={isPlaying ? 'Pause recording' : 'Play recording'}
        icon={isPlaying ? 'pause' : 'play'}
        tone="primary"
        weight="fill"
        isLoading={playback === null && pendingSeek?.shouldPlay}
        onPress={togglePlayback}
      />
      <View style={styles.timeline}>
        <Waveform
          peaks={playback?.waveformPeaks ?? NO_PEAKS}
          progress={durationMs > 0 ? positionMs / durationMs : 0}
          positionText={`${formatTimer(positionMs)} of ${formatTimer(durationMs)}`}
          onScrub={setScrubProgress}
          onSeek={(progress) => movePosition(progress * durationMs)}
          onSkip={skipInterval}
        />
        <View aria-hidden style={styles.times}>
          {displayedTimesMs.map((timeMs, index) => (
            <Text
              key={index}
              variant="caption"
              color="textMuted"
              maxFontSizeMultiplier={1.2}
              isTabular
            >
              {formatTimer(timeMs)}
            </Text>
          ))}
        </View>
      </View>
      <SkipButton direction={-1} onSkip={skipInterval} />
      <SkipButton direction={1} onSkip={skipInterval} />
      <PillButton
        label={`Playback speed: ${playbackRate}×`}
        text={`${playbackRate}×`}
        onPress={selectNextRate}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  timeline: {
    flex: 1,
    gap: 2,
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
    paddingTop: spacing.xs,
  },
  times: { flexDirection: 'row', justifyContent: 'space-between', pointerEvents: 'none' },
});
