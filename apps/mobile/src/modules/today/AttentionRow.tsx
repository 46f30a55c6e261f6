import type { Call } from '@callega/core/documents';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';

import { IconTile, ListRow, Text } from '../../components';
import { formatRecentTime } from '../../formatting/dates';
import { ATTENTION_DESCRIPTIONS, getMainAttentionReason } from '../calls/attentionReasons';
import { useCallParty } from '../calls/useCallParty';
import { useLocale } from '../organization/LocaleContext';

export const AttentionRow = memo(function AttentionRow({ call }: { call: Call }): ReactElement {
  const locale = useLocale();
  const { name } = useCallParty(call);
  const reason = getMainAttentionReason(call) ?? 'openQuestion';
  const { icon, title } = ATTENTION_DESCRIPTIONS[reason];
  const question = reason === 'openQuestion' ? call.summary?.openQuestions[0]?.text : undefined;
  return (
    <ListRow
      title={name}
      subtitle={question === undefined ? title : `Asked: ${question}`}
      subtitleColor="warning"
      leading={<IconTile icon={icon} tone="warning" />}
      detail={
        <Text variant="caption" color="textMuted">
          {formatRecentTime(call.startedAt, locale)}
        </Text>
      }
      onPress={() => router.navigate(`/call/${call.id}`)}
    />
  );
});
