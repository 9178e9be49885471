import { fireEvent, screen } from '@testing-library/react-native';

/** Deletes a History row through its screen-reader action. */
export function deleteVisit(label: RegExp) {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
}
