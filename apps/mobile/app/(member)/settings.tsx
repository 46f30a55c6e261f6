export { SettingsScreen as default } from '../../src/modules/settings/SettingsScreen';
