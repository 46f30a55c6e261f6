export { EmailScreen as default } from '../../src/modules/auth/EmailScreen';
