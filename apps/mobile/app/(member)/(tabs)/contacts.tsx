export { ContactsScreen as default } from '../../../src/modules/contacts/ContactsScreen';
