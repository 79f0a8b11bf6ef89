import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { useLiveRegionAnnouncement } from './useLiveRegionAnnouncement';

test('announces a message only on the platform that lacks live regions', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');

  renderHook(() => useLiveRegionAnnouncement('You are offline'));

  const messages = announce.mock.calls.map(([message]) => message);
  expect(messages).toEqual(Platform.select({ ios: ['You are offline'], android: [] }));
});
