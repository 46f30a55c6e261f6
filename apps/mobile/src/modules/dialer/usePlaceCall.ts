import { formatPhoneNumber } from '@callega/core/contacts';
import type { Contact } from '@callega/core/documents';
import { openURL } from 'expo-linking';
import { router } from 'expo-router';

import { showToast } from '../../components';
import { useServices } from '../../services/ServicesContext';
import { useMember } from '../../sync';
import { useLocale } from '../organization/LocaleContext';
import { useCallController } from './CallProvider';
import { hasLiveCall } from './callState';
import { checkDialInput } from './checkDialInput';

/** Returns a function that calls a number as typed, or tells the user why it cannot. */
export function usePlaceCall(): (input: string, contact?: Contact) => void {
  const { networkService } = useServices();
  const { businessNumber, subscriptionActive } = useMember().organization;
  const { defaultCountry } = useLocale();
  const controller = useCallController();

  return (input, contact) => {
    const isOnline = networkService.isOnline();
    const check = checkDialInput(input, {
      businessNumber,
      defaultCountry,
      isOnline,
      subscriptionActive,
    });
    const callState = controller.store.getState();
    if (check.result === 'emergency') {
      openURL(`tel:${input}`).catch(() => showToast(`Dial ${input} with your phone’s own dialer.`));
    } else if (check.result === 'refused') {
      showToast(check.message);
    } else if (hasLiveCall(callState)) {
      if (callState.currentCall?.remoteNumber === check.phoneNumber) router.navigate('/in-call');
      else showToast('Finish your call before you start another.');
    } else {
      void controller.placeCall({
        phoneNumber: check.phoneNumber,
        contactId: contact?.id ?? null,
        displayName: contact?.name ?? formatPhoneNumber(check.phoneNumber, defaultCountry),
      });
    }
  };
}
