export { CallsScreen as default } from '../../../src/modules/calls/CallsScreen';
