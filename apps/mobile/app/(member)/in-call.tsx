export { InCallScreen as default } from '../../src/modules/dialer/InCallScreen';
