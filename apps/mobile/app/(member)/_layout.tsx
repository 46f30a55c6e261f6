export { MemberLayout as default } from '../../src/shell/MemberLayout';

export const unstable_settings = { anchor: '(tabs)' };
