export { DialPadScreen as default } from '../../src/modules/dialer/DialPadScreen';
