import { type ActionItem, type Assignee, FACT_FIELDS, type Summary } from '@callega/core/documents';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { formatFact, SUMMARY_FIELD_LABELS } from '../calls/summaryFields';

interface SummaryTextInput {
  partyName: string;
  /** The date of the call, as YYYY-MM-DD. */
  localDate: string;
  summary: Summary;
  actionItems: readonly ActionItem[];
  assigneeNames: Record<Assignee, string>;
}

const formatFullDate = (localDate: string): string => format(parseISO(localDate), 'd MMMM yyyy');

function formatList(title: string, lines: string[]): string {
  return lines.length === 0 ? '' : [title, ...lines].join('\n');
}

/** Returns plain text for another app. It has no relative dates, because it is read later. */
export function formatSummaryText({
  partyName,
  localDate,
  summary,
  actionItems,
  assigneeNames,
}: SummaryTextInput): string {
  const factLines = FACT_FIELDS.flatMap((field) => {
    const value = formatFact(summary, field);
    return value === null ? [] : [`${SUMMARY_FIELD_LABELS[field]}: ${value}`];
  });
  const itemLines = actionItems.map(({ done, text, assignee, dueDate }) => {
    const dueText = dueDate === null ? '' : `, ${formatFullDate(dueDate)}`;
    return `- [${done ? 'x' : ' '}] ${text} (${assigneeNames[assignee]}${dueText})`;
  });
  const questionLines = summary.openQuestions.map((question) => `- ${question.text}`);

  const paragraphs = [
    `Call with ${partyName}, ${formatFullDate(localDate)}`,
    summary.text,
    factLines.join('\n'),
    formatList('Action items', itemLines),
    formatList('Open questions', questionLines),
  ];
  return paragraphs.filter((paragraph) => paragraph !== '').join('\n\n');
}
