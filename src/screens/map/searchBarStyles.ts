import { createStylesHook } from '../../contexts/ThemeContext';
import { fonts, radius } from '../../styles/tokens';

/** Shared by the search button and the search field, so that one appears to turn into the other. */
export const useSearchBarStyles = createStylesHook(({ colors, shadows }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 50,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  icon: { width: 52, alignItems: 'center', justifyContent: 'center' },
  text: { flex: 1, fontFamily: fonts.regular, fontSize: 16 },
  input: { alignSelf: 'stretch', minWidth: 0, padding: 0, color: colors.text },
}));
