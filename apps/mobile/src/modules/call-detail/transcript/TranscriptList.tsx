import type { Call, TranscriptTurn } from '@callega/core/documents';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useAudioPlayerStatus } from 'expo-audio';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  CardSegment,
  EmptyState,
  layout,
  PillButton,
  SearchField,
  Text,
} from '../../../components';
import { formatCount } from '../../../formatting/text';
import { GUTTER, radii, spacing } from '../../../theme';
import { useAssigneeNames } from '../../action-items/useAssigneeNames';
import { useRecordingPlayer } from '../player/PlayerContext';
import { createTranscriptRows, type TranscriptRow } from './createTranscriptRows';
import { TurnRow } from './TurnRow';

/** A seek can land slightly before the requested position. */
const SEEK_TOLERANCE_MS = 100;

export function TranscriptList({
  call,
  turns,
}: {
  call: Call;
  turns: readonly TranscriptTurn[];
}): ReactElement {
  const { player, pendingSeek, seekCount } = useRecordingPlayer();
  const { playing: isPlaying, currentTime } = useAudioPlayerStatus(player);
  const speakerNames = { ...useAssigneeNames(call), ai: 'Digital colleague' };
  const listRef = useRef<FlashListRef<TranscriptRow>>(null);
  const [query, setQuery] = useState('');
  // Dragging the list suspends following until the next seek.
  const [seekCountAtDrag, setSeekCountAtDrag] = useState<number | null>(null);
  const isFollowing = seekCountAtDrag !== seekCount;

  const rows = useMemo(() => createTranscriptRows(call, turns, query), [call, query, turns]);
  const matchCount = rows.reduce((count, row) => count + row.matches.length, 0);
  const positionMs = (pendingSeek?.positionMs ?? currentTime * 1000) + SEEK_TOLERANCE_MS;
  const currentIndex =
    seekCount > 0 ? turns.findLastIndex((turn) => turn.startMs <= positionMs) : -1;
  const canFollow = currentIndex !== -1 && query.trim() === '';

  useEffect(() => {
    if (!canFollow || !isFollowing) return;
    void listRef.current?.scrollToIndex({ index: currentIndex, animated: true, viewPosition: 0.3 });
  }, [canFollow, currentIndex, isFollowing]);

  useEffect(() => {
    if (query.trim() !== '') listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <View style={layout.fill}>
      <View style={styles.search}>
        <SearchField label="Search transcript" placeholder="Search this call" onSearch={setQuery} />
        {matchCount > 0 && (
          <Text aria-live="polite" variant="caption" color="textMuted" isCentered>
            {formatCount(matchCount, 'result')}
          </Text>
        )}
      </View>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => String(row.turnIndex)}
        renderItem={({ item: row, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
            <View
              style={[
                index === 0 && styles.firstTurn,
                index === rows.length - 1 && styles.lastTurn,
              ]}
            >
              <TurnRow
                row={row}
                speakerName={speakerNames[row.turn.speaker]}
                isCurrent={row.turnIndex === currentIndex}
              />
            </View>
          </CardSegment>
        )}
        ListEmptyComponent={
          <EmptyState
            illustration="search"
            title="Not in this call"
            message="Try another word, or a part of one."
          />
        }
        onScrollBeginDrag={() => setSeekCountAtDrag(seekCount)}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.listContent}
      />
      {isPlaying && canFollow && !isFollowing && (
        <View style={styles.followButton}>
          <PillButton
            label="Follow playback"
            text="Follow playback"
            tone="primary"
            onPress={() => setSeekCountAtDrag(null)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  search: { gap: spacing.xs, paddingHorizontal: GUTTER, paddingBottom: spacing.xs },
  firstTurn: { paddingTop: spacing.xs },
  lastTurn: { paddingBottom: spacing.xs },
  listContent: { paddingBottom: radii.sheet + spacing.sm },
  followButton: { position: 'absolute', bottom: radii.sheet + spacing.lg, alignSelf: 'center' },
});
