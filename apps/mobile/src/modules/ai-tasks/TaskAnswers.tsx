import type { TaskAnswer } from '@callega/core/documents';
import type { ReactElement } from 'react';

import { RowCard, Section, Text } from '../../components';
import { SeekRow } from '../call-detail/player/SeekRow';

export function TaskAnswers({ answers }: { answers: readonly TaskAnswer[] }): ReactElement | null {
  if (answers.length === 0) return null;
  return (
    <Section title="Answers" detail={String(answers.length)}>
      <RowCard>
        {answers.map(({ question, answer, startMs }, index) => (
          <SeekRow key={index} subject={question} startMs={startMs}>
            <Text variant="captionMedium" color="ai">
              {question}
            </Text>
            <Text color={answer === null ? 'textMuted' : 'text'}>{answer ?? 'Not answered'}</Text>
          </SeekRow>
        ))}
      </RowCard>
    </Section>
  );
}
