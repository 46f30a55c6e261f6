import type { ContactFields } from '@callega/core/forms';
import type { NewActionItemFields } from '@callega/mobile/src/sync/edits/Edits';

export const CONTACT_FIELDS: ContactFields = {
  kind: 'candidate',
  name: 'Zoë Özdemir',
  company: null,
  phones: ['+31687654321'],
  email: null,
  notes: '',
  language: null,
};

export const ACTION_ITEM_FIELDS: NewActionItemFields = {
  callId: 'call-1',
  contactId: 'contact-1',
  text: 'Send the contract',
  assignee: 'user',
  dueDate: '2027-01-15',
};
