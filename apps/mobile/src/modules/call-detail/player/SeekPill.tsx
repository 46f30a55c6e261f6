import type { ReactElement } from 'react';

import { PillButton } from '../../../components';
import { formatTimer } from '../../../formatting/durations';
import type { Tone } from '../../../theme';
import { useRecordingPlayer } from './PlayerContext';

export interface SeekPillProps {
  /** What was said at `startMs`, for the accessibility label. */
  subject: string;
  startMs: number | null | undefined;
  tone?: Tone;
}

/** Plays the sentence that a fact came from. Renders nothing without a position or a recording. */
export function SeekPill({ subject, startMs, tone }: SeekPillProps): ReactElement | null {
  const { hasRecording, playFrom } = useRecordingPlayer();
  if (!hasRecording || typeof startMs !== 'number') return null;
  const position = formatTimer(startMs);
  return (
    <PillButton
      label={`Play from ${position}: ${subject}`}
      text={position}
      icon="play"
      tone={tone}
      onPress={() => playFrom(startMs)}
    />
  );
}
