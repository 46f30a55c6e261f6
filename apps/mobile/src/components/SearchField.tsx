import debounce from 'lodash.debounce';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';

import { radii, spacing, useColors } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { inputStyles } from './inputStyles';

const SEARCH_DEBOUNCE_MS = 80;
/** The narrowest window in which every `placeholder` fits, at a font scale of 1. */
const MIN_PLACEHOLDER_WINDOW_WIDTH = 320;

interface SearchFieldProps {
  /** The accessibility label. */
  label: string;
  placeholder: string;
  initialQuery?: string;
  /** Must keep its identity between renders. */
  onSearch(query: string): void;
}

export function SearchField({
  label,
  placeholder,
  initialQuery = '',
  onSearch,
}: SearchFieldProps): ReactElement {
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();
  const doesPlaceholderFit = width / fontScale >= MIN_PLACEHOLDER_WINDOW_WIDTH;
  const [text, setText] = useState(initialQuery);
  const [isFocused, setIsFocused] = useState(false);
  const scheduleSearch = useMemo(() => debounce(onSearch, SEARCH_DEBOUNCE_MS), [onSearch]);
  useEffect(() => () => scheduleSearch.cancel(), [scheduleSearch]);

  function changeText(newText: string): void {
    setText(newText);
    scheduleSearch(newText);
  }

  const borderColor = isFocused ? colors.accent : colors.border;
  return (
    <View
      style={[inputStyles.frame, styles.frame, { backgroundColor: colors.surface, borderColor }]}
    >
      <Icon name="search" color="textMuted" size={18} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={doesPlaceholderFit ? placeholder : 'Search'}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        value={text}
        onChangeText={changeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={2}
        style={[inputStyles.text, styles.text, { color: colors.text }]}
      />
      {text !== '' && (
        <IconButton label="Clear search" icon="close" onPress={() => changeText('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: 48, paddingLeft: spacing.lg, borderRadius: radii.pill },
  text: { paddingHorizontal: spacing.sm },
});
