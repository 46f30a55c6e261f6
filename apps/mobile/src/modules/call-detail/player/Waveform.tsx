import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { MIN_TARGET_SIZE, radii, useColors } from '../../../theme';
import { resamplePeaks } from './resamplePeaks';

const BAR_WIDTH = 3;
const BAR_PITCH = 5;
const MAX_BAR_HEIGHT = 30;

interface WaveformProps {
  peaks: readonly number[];
  /** The playback position, from 0 to 1. */
  progress: number;
  /** The position as screen readers announce it. */
  positionText: string;
  /** Called while dragging, and with null when the drag ends. */
  onScrub(progress: number | null): void;
  onSeek(progress: number): void;
  /** Called for a screen reader's increment and decrement actions. */
  onSkip(direction: 1 | -1): void;
}

export function Waveform({
  peaks,
  progress,
  positionText,
  onScrub,
  onSeek,
  onSkip,
}: WaveformProps): ReactElement {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const bars = useMemo(() => resamplePeaks(peaks, Math.floor(width / BAR_PITCH)), [peaks, width]);
  const highestBar = Math.max(...bars) || 1;
  const getProgress = (offsetX: number): number => Math.min(1, Math.max(0, offsetX / width));

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate((event) => onScrub(getProgress(event.x)))
    .onEnd((event) => onSeek(getProgress(event.x)))
    .onFinalize(() => onScrub(null));
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onEnd((event) => onSeek(getProgress(event.x)));

  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Recording position"
        aria-valuetext={positionText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={(event) =>
          onSkip(event.nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.waveform}
      >
        {bars.map((bar, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              {
                height: Math.max(BAR_WIDTH, (bar / highestBar) * MAX_BAR_HEIGHT),
                backgroundColor: index < progress * bars.length ? colors.accent : colors.track,
              },
            ]}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  waveform: {
    height: MIN_TARGET_SIZE,
    marginVertical: (MAX_BAR_HEIGHT - MIN_TARGET_SIZE) / 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  bar: { width: BAR_WIDTH, borderRadius: radii.pill },
});
