import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Animated } from 'react-native';
import { noticePosted } from '../../../src/store/notices/slice';
import { actOnDevice, renderApp } from '../../support/renderApp';

test.each([
  [false, true],
  [true, false],
])('with reduced motion %s, a spring moves the toast: %s', async (isReduced, expectedHasSpring) => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(isReduced);
  const { store } = await renderApp();
  const spring = jest.spyOn(Animated, 'spring').mockClear();

  await actOnDevice(() =>
    store.dispatch(noticePosted({ key: 'common.alarmDeleted', tone: 'success' })),
  );

  expect(screen.getByText('Alarm deleted')).toBeOnTheScreen();
  expect(spring.mock.calls.length > 0).toBe(expectedHasSpring);
});
