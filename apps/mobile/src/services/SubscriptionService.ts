export interface SubscriptionService {
  getStatus(orgId: string): Promise<{ active: boolean }>;
}
