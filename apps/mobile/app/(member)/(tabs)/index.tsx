export { TodayScreen as default } from '../../../src/modules/today/TodayScreen';
