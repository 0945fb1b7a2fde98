import { render, screen } from '@testing-library/react-native';
import { readElements } from '../../__tests__/support/androidSource';
import { BrandMark } from './BrandMark';

test('draws the outline that the app icons are generated from', () => {
  const [iconPath] = readElements('assets/brand/mark.svg', 'path');

  render(<BrandMark />);

  expect(screen.root.find(node => node.type === 'RNSVGPath').props.d).toBe(iconPath.d);
});
