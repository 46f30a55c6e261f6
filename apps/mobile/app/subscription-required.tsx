export { SubscriptionRequiredScreen as default } from '../src/modules/auth/SubscriptionRequiredScreen';
