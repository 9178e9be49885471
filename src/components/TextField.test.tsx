import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { TextField } from './TextField';

it('announces its error to screen readers', () => {
  render(<TextField label="Name" error="Enter a name" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a name');
});
