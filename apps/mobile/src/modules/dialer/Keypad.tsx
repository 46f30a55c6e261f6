import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScalePressable, Text } from '../../components';
import { useIsShort } from '../../hooks/useIsShort';
import { radii, spacing, type Tone, tones, typography, useColors } from '../../theme';
import { useControlSize } from './useControlSize';

const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['*', '0', '#'],
];

const KEY_LETTERS: Record<string, string> = {
  2: 'ABC',
  3: 'DEF',
  4: 'GHI',
  5: 'JKL',
  6: 'MNO',
  7: 'PQRS',
  8: 'TUV',
  9: 'WXYZ',
  0: '+',
};

interface KeypadProps {
  tone: Tone;
  onKey(key: string): void;
  onLongPressZero?(): void;
}

export function Keypad({ tone, onKey, onLongPressZero }: KeypadProps): ReactElement {
  const colors = useColors();
  const isShort = useIsShort();
  const keySize = useControlSize();
  const { background, foreground } = tones[tone];
  const keyStyle = { width: keySize, height: keySize, backgroundColor: colors[background] };

  function pressKey(key: string): void {
    void selectionAsync();
    onKey(key);
  }

  return (
    <View style={{ gap: isShort ? spacing.sm : spacing.md }}>
      {KEY_ROWS.map((keys) => (
        <View key={keys[0]} style={styles.row}>
          {keys.map((key) => (
            <ScalePressable
              key={key}
              aria-label={key}
              onPress={() => pressKey(key)}
              onLongPress={key === '0' ? onLongPressZero : undefined}
              style={[styles.key, keyStyle]}
            >
              <Text
                variant="title"
                color={foreground}
                allowFontScaling={false}
                style={styles.digit}
              >
                {key}
              </Text>
              {/\d/.test(key) && (
                <Text
                  variant="micro"
                  color={foreground}
                  allowFontScaling={false}
                  style={styles.letters}
                >
                  {KEY_LETTERS[key]}
                </Text>
              )}
            </ScalePressable>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xl },
  key: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  digit: { lineHeight: 32 },
  letters: { height: typography.micro.lineHeight, letterSpacing: 1, opacity: 0.75 },
});
