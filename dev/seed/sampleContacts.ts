import type { Contact } from '@callega/core/documents';

import { THOMAS } from './organizations';

export type SampleContact = Pick<Contact, 'name' | 'phones'> &
  Partial<Pick<Contact, 'kind' | 'company' | 'email' | 'notes' | 'language'>> & {
    /** The member who owns the contact and makes its calls. The default is the admin. */
    ownerEmail?: string;
  };

/** By contact id. */
export const SAMPLE_CONTACTS = {
  anouk: {
    name: 'Anouk Brouwer',
    kind: 'client',
    company: 'Brouwer Logistiek',
    phones: ['+31302345678', '+31645218790'],
    email: 'anouk@brouwerlogistiek.example',
    notes: 'Plans the warehouse shifts. Easiest to reach before 10:00.',
  },
  bram: { name: 'Bram van den Berg', phones: ['+31638291045'], notes: 'Driving licence C and E.' },
  daan: { name: 'Daan Visser', phones: ['+31627384950'], email: 'daan@example.com' },
  elena: { name: 'Elena Popescu', phones: ['+31651627384'], ownerEmail: THOMAS.email },
  femke: {
    name: 'Femke Jansen',
    phones: ['+31611223344'],
    language: 'nl',
    notes: 'Applied for the order picker job through the website.',
  },
  hugo: {
    name: 'Hugo Meijer',
    kind: 'client',
    company: 'Meijer Installatietechniek',
    phones: ['+31235678901'],
    ownerEmail: THOMAS.email,
  },
  joost: {
    name: 'Joost Bakker',
    kind: 'client',
    company: 'Havenwerk',
    phones: ['+31104567890'],
    email: 'joost@havenwerk.example',
  },
  lotte: { name: 'Lotte Smit', phones: ['+31642536475'], language: 'nl' },
  mila: {
    name: 'Mila de Vries',
    phones: ['+31623456781'],
    email: 'mila@example.com',
    notes: 'Prefers early shifts',
  },
  piotr: {
    name: 'Piotr Kowalski',
    phones: ['+48512345678'],
    notes: 'Moving to Almere next month.',
  },
  priya: {
    name: 'Priya Ramdin',
    kind: 'client',
    company: 'Zorgpunt West',
    phones: ['+31703456789'],
    email: 'priya@zorgpuntwest.example',
  },
  sem: { name: 'Sem de Groot', phones: ['+31619283746'], language: 'nl' },
  youssef: { name: 'Youssef El Amrani', phones: ['+31634567812'], notes: 'Studies on Fridays.' },
  zoe: { name: 'Zoë Özdemir', phones: ['+31648372615'], email: 'zoe@example.com' },
} satisfies Record<string, SampleContact>;

export type SampleContactId = keyof typeof SAMPLE_CONTACTS;
