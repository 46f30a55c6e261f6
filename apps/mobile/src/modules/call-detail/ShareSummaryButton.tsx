import { getFirstName } from '@callega/core/contacts';
import { getLocalDate } from '@callega/core/dates';
import type { Call, Summary } from '@callega/core/documents';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { Share } from 'react-native';

import { IconButton, showToast } from '../../components';
import { useDocuments, useMember } from '../../sync';
import { selectCallActionItems } from '../action-items/actionItemSelectors';
import { useAssigneeNames } from '../action-items/useAssigneeNames';
import { useCallParty } from '../calls/useCallParty';
import { useLocale } from '../organization/LocaleContext';
import { formatSummaryText } from './formatSummaryText';

export function ShareSummaryButton({
  call,
  summary,
}: {
  call: Call;
  summary: Summary;
}): ReactElement {
  const { timeZone } = useLocale();
  const { memberNames } = useMember().organization;
  const { name } = useCallParty(call);
  const assigneeNames = useAssigneeNames(call);
  const actionItems = useDocuments('actionItems');

  function shareSummary(): void {
    const message = formatSummaryText({
      partyName: name,
      localDate: getLocalDate(call.startedAt, timeZone),
      summary,
      actionItems: selectCallActionItems(actionItems, call.id),
      assigneeNames: {
        ...assigneeNames,
        user: getFirstName(memberNames[call.userId] ?? 'Recruiter'),
      },
    });
    Share.share({ message }).catch(() =>
      showToast('The summary was not shared.', {
        label: 'Copy it',
        onPress: () => setStringAsync(message),
      }),
    );
  }

  return <IconButton label="Share summary" icon="share" tone="surface" onPress={shareSummary} />;
}
