import { render, screen } from '@testing-library/react-native';

import { FontScaleContext, TextScaleLimitContext, Typography } from './Typography';

function renderAtScale(fontScale, scaleLimit) {
  render(
    <FontScaleContext value={fontScale}>
      <TextScaleLimitContext value={scaleLimit}>
        <Typography>rabbit</Typography>
      </TextScaleLimitContext>
    </FontScaleContext>,
  );
  return screen.getByText('rabbit');
}

test('follows the system text scale', () => {
  expect(renderAtScale(2, 2)).toHaveStyle({ fontSize: 32, lineHeight: 46 });
});

test('applies the scale limit to both the font size and the line height', () => {
  expect(renderAtScale(2, 1.5)).toHaveStyle({ fontSize: 24, lineHeight: 34.5 });
});
