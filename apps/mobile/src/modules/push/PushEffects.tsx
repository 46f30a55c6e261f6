import type { NotificationData } from '@callega/core/api';
import { type Href, router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '../../services/ServicesContext';
import { useAttentionCalls } from '../today/useAttentionCalls';
import { usePushRegistration } from './usePushRegistration';

function getNotificationHref(data: NotificationData): Href {
  return data.type === 'taskReturned' ? `/task/${data.taskId}` : `/call/${data.callId}`;
}

/** Registers the device, opens tapped notifications and keeps the badge equal to "Needs you". */
export function PushEffects(): null {
  const { pushService } = useServices();
  const attentionCount = useAttentionCalls().length;

  usePushRegistration();
  useEffect(
    () => pushService.onMessage((data) => router.navigate(getNotificationHref(data))),
    [pushService],
  );
  useEffect(() => void pushService.setBadge(attentionCount), [attentionCount, pushService]);

  return null;
}
