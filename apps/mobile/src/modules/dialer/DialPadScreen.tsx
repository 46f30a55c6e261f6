import {
  formatPartialPhoneNumber,
  formatPhoneNumber,
  normalizePhoneNumber,
} from '@callega/core/contacts';
import { getStringAsync } from 'expo-clipboard';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Screen, ScreenHeader, showToast, Text } from '../../components';
import { useDocuments } from '../../sync';
import { GUTTER, spacing } from '../../theme';
import { findContactByNumber } from '../contacts/findContactByNumber';
import { useLocale } from '../organization/LocaleContext';
import { useBusinessNumber } from '../organization/useBusinessNumber';
import { DialPadMatch } from './DialPadMatch';
import { Keypad } from './Keypad';
import { useControlSize } from './useControlSize';
import { usePlaceCall } from './usePlaceCall';

/** An international prefix and the 15 digits of E.164. */
const MAX_INPUT_LENGTH = 18;
const MAX_DISPLAY_SIZE_LENGTH = 15;

function showEmptyClipboardError(): void {
  showToast('There is no phone number on the clipboard.');
}

export function DialPadScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const keySize = useControlSize();
  const { defaultCountry } = useLocale();
  const businessNumber = useBusinessNumber();
  const contacts = useDocuments('contacts');
  const placeCall = usePlaceCall();
  const [digits, setDigits] = useState('');
  const formattedDigits = formatPartialPhoneNumber(digits, defaultCountry);

  function appendKey(key: string): void {
    setDigits((current) => (current + key).slice(0, MAX_INPUT_LENGTH));
  }

  function replaceNumber(formattedNumber: string): void {
    setDigits(formattedNumber.replace(/[^+\d]/g, ''));
  }

  function pasteNumber(clipboardText: string): void {
    const phoneNumber = normalizePhoneNumber(clipboardText, defaultCountry);
    if (phoneNumber === null) showEmptyClipboardError();
    else replaceNumber(formatPhoneNumber(phoneNumber, defaultCountry));
  }

  function callNumber(): void {
    placeCall(digits, findContactByNumber(contacts, normalizePhoneNumber(digits, defaultCountry)));
  }

  return (
    <Screen>
      <ScreenHeader navigationIcon="close">
        <IconButton
          label="Paste a number"
          icon="paste"
          tone="surface"
          onPress={() => getStringAsync().then(pasteNumber, showEmptyClipboardError)}
        />
      </ScreenHeader>
      <View style={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}>
        <View style={styles.display}>
          <Text
            variant={
              digits === '' || formattedDigits.length > MAX_DISPLAY_SIZE_LENGTH
                ? 'title'
                : 'display'
            }
            color={digits === '' ? 'textMuted' : 'text'}
            numberOfLines={1}
            adjustsFontSizeToFit
            aria-live="polite"
          >
            {digits === '' ? 'Enter a number' : formattedDigits}
          </Text>
        </View>
        <View style={styles.match}>
          <DialPadMatch digits={digits} onSelectNumber={replaceNumber} />
        </View>
        <Keypad
          tone="surface"
          onKey={appendKey}
          onLongPressZero={digits === '' ? () => appendKey('+') : undefined}
        />
        <View style={styles.actions}>
          <View style={{ width: keySize }} />
          <IconButton
            label="Call"
            icon="phone"
            tone="primary"
            weight="fill"
            size={keySize}
            isDisabled={digits === ''}
            onPress={callNumber}
          />
          <View style={[styles.backspace, { width: keySize }]}>
            {digits !== '' && (
              <IconButton
                label="Delete last digit"
                icon="backspace"
                size={56}
                onPress={() => setDigits((current) => current.slice(0, -1))}
                onLongPress={() => setDigits('')}
              />
            )}
          </View>
        </View>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3} isCentered>
          They see {businessNumber}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'center', gap: spacing.md, paddingHorizontal: GUTTER },
  display: { minHeight: 40, alignItems: 'center', justifyContent: 'center' },
  match: { minHeight: 38, alignItems: 'center' },
  actions: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xl },
  backspace: { alignItems: 'center', justifyContent: 'center' },
});
