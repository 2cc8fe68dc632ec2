import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { useAnnouncement } from './useAnnouncement';

test('announces each new message once', () => {
  const { rerender } = renderHook(useAnnouncement, { initialProps: undefined });

  ['Checking', 'Checking', 'Finished'].forEach(message => rerender(message));

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['Checking'],
    ['Finished'],
  ]);
});
