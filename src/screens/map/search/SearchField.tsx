import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { MAX_FONT_SCALE } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useTheme } from '../../../contexts/ThemeContext';
import { MAX_PLACE_NAME_LENGTH } from '../../../domain/inputs';
import { cleanText } from '../../../domain/text';
import { useSearchBarStyles } from '../searchBarStyles';

export const SEARCH_DEBOUNCE_MS = 350;

interface SearchFieldProps {
  initialText: string;
  /** Called once typing pauses. Must be stable. */
  onSearch: (text: string) => void;
  onSubmit: () => void;
  onClose: () => void;
}

export function SearchField({
  initialText,
  onSearch,
  onSubmit,
  onClose,
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useSearchBarStyles();
  const [text, setText] = useState(initialText);
  const scheduleSearch = useMemo(() => debounce(onSearch, SEARCH_DEBOUNCE_MS), [onSearch]);

  useEffect(() => () => scheduleSearch.cancel(), [scheduleSearch]);

  function changeText(newText: string): void {
    setText(newText);
    scheduleSearch(cleanText(newText));
  }

  function clearText(): void {
    changeText('');
    scheduleSearch.flush();
  }

  function submitText(): void {
    scheduleSearch.flush();
    onSubmit();
  }

  return (
    <View style={styles.bar}>
      <Touchable aria-label={t('search.close')} style={styles.icon} onPress={onClose}>
        <Icon name="arrow-back" size={22} />
      </Touchable>
      <TextInput
        aria-label={t('search.field')}
        placeholder={t('search.field')}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        value={text}
        maxLength={MAX_PLACE_NAME_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoFocus={initialText === ''}
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.text, styles.input]}
        onChangeText={changeText}
        onSubmitEditing={submitText}
      />
      {text !== '' && (
        <Touchable aria-label={t('search.clear')} style={styles.icon} onPress={clearText}>
          <Icon name="close-circle" color="textMuted" />
        </Touchable>
      )}
    </View>
  );
}
