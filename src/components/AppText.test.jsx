import { render, screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import { AppText } from './AppText';

afterEach(() => jest.restoreAllMocks());

test.each([
  [0.8, { numberOfLines: 2 }, 2],
  [1, { numberOfLines: 1 }, 1],
  [2, { numberOfLines: 1 }, 2],
  [3, { numberOfLines: 2 }, 4],
  [2, { numberOfLines: 1, maxFontSizeMultiplier: 1.3 }, 1],
  [2, { numberOfLines: 1, ellipsizeMode: 'head' }, 1],
  [2, {}, undefined],
])('at font scale %d, %j gives the line limit %s', (fontScale, textProps, expectedLimit) => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);

  render(<AppText {...textProps}>Review</AppText>);

  expect(screen.getByText('Review').props.numberOfLines).toBe(expectedLimit);
});
