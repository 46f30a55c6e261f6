export { ActionItemsScreen as default } from '../../src/modules/action-items/ActionItemsScreen';
