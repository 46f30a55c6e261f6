import type { AiTaskType, Contact } from '@callega/core/documents';
import { getScriptPreview } from '@callega/core/script';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, layout, Notice, Section, Text } from '../../components';
import { useMember } from '../../sync';
import { radii, spacing, useColors } from '../../theme';
import { LANGUAGE_LABELS } from '../contacts/contactDescriptions';

interface ScriptPreviewProps {
  contact: Contact;
  ownerId: string;
  taskType: AiTaskType;
  instructions: string;
}

function Disclosure({ text }: { text: string }): ReactElement {
  const colors = useColors();
  return (
    <View accessible style={[styles.disclosure, { backgroundColor: colors.aiSoft }]}>
      <View style={layout.row}>
        <Icon name="disclosed" color="ai" size={16} weight="fill" />
        <Text variant="captionStrong" color="ai" style={layout.fill}>
          Always said first
        </Text>
      </View>
      <Text>{text}</Text>
    </View>
  );
}

export function ScriptPreview({
  contact,
  ownerId,
  taskType,
  instructions,
}: ScriptPreviewProps): ReactElement {
  const { organization } = useMember();
  const language = contact.language ?? organization.language;
  const { lines, privateNotes } = getScriptPreview({
    taskType,
    language,
    instructions,
    organizationName: organization.name,
    contactName: contact.name,
    recruiterName: organization.memberNames[ownerId] ?? '',
  });

  return (
    <View style={layout.column}>
      <Section title="Script" detail={`In ${LANGUAGE_LABELS[language]}`}>
        <Card style={styles.card}>
          {lines.map(({ kind, text }, index) =>
            kind === 'disclosure' ? (
              <Disclosure key={index} text={text} />
            ) : (
              <View key={index} style={styles.line}>
                <Text aria-hidden variant="captionStrong" color="ai" style={styles.lineNumber}>
                  {index + 1}
                </Text>
                <Text style={layout.fill}>{text}</Text>
              </View>
            ),
          )}
        </Card>
      </Section>
      {privateNotes.length > 0 && (
        <Notice
          icon="lock"
          tone="neutral"
          title="Private note, never spoken"
          message={privateNotes.join(' ')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.xs, paddingBottom: spacing.lg },
  disclosure: { gap: spacing.xs, padding: spacing.md, borderRadius: radii.card - spacing.xs },
  line: { flexDirection: 'row', alignItems: 'baseline', paddingHorizontal: spacing.md },
  lineNumber: { minWidth: spacing.xl, paddingRight: spacing.xs },
});
