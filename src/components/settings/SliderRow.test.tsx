import { fireEvent, render, screen } from '@testing-library/react-native';

import { SliderRow } from './SliderRow';

test.each([
  ['increment', 80, 85],
  ['decrement', 80, 75],
  ['increment', 100, 100],
])('a screen reader’s %s changes %d to %d', (actionName, value, expectedValue) => {
  const onChange = jest.fn();
  render(
    <SliderRow
      title="Threshold"
      value={value}
      minimum={50}
      maximum={100}
      step={5}
      formatValue={String}
      onChange={onChange}
    />,
  );
  fireEvent(screen.getByRole('slider', { name: 'Threshold' }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  expect(onChange).toHaveBeenCalledWith(expectedValue);
});
