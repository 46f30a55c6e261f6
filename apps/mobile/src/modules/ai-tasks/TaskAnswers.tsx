import type { TaskAnswer } from '@callega/core/documents';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, RowCard, Section, Text } from '../../components';
import { spacing } from '../../theme';
import { SeekPill } from '../call-detail/player/SeekPill';

export function TaskAnswers({ answers }: { answers: readonly TaskAnswer[] }): ReactElement | null {
  if (answers.length === 0) return null;
  return (
    <Section title="Answers" detail={String(answers.length)}>
      <RowCard>
        {answers.map(({ question, answer, startMs }, index) => (
          <View key={index} style={[layout.row, styles.row]}>
            <View accessible style={layout.fill}>
              <Text variant="captionMedium" color="ai">
                {question}
              </Text>
              <Text color={answer === null ? 'textMuted' : 'text'}>{answer ?? 'Not answered'}</Text>
            </View>
            <SeekPill subject={question} startMs={startMs} />
          </View>
        ))}
      </RowCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
