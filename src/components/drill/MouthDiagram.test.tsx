import { render, screen } from '@testing-library/react-native';

import { MouthDiagram } from './MouthDiagram';

describe('MouthDiagram', () => {
  it.each([
    ['rBunched', /bunched R/],
    ['rTipUp', /tip-up R/],
    ['s', /narrow gap/],
    ['l', /tip touches the ridge/],
  ])('exposes shape %s as an image with a description', (shapeId, expectedName) => {
    render(<MouthDiagram shapeId={shapeId} />);
    expect(screen.getByRole('img', { name: expectedName })).toBeTruthy();
  });
});
