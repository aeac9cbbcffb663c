import { render, screen } from '@testing-library/react-native';

import { ListCell } from './ListCell';

test('a layout event for an earlier render goes to the current handler', () => {
  const earlierHandler = jest.fn();
  const currentHandler = jest.fn();
  render(<ListCell testID="cell" onLayout={earlierHandler} />);
  const { onLayout } = screen.getByTestId('cell').props;
  screen.rerender(<ListCell testID="cell" onLayout={currentHandler} />);

  onLayout({ nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 40 } } });

  expect(earlierHandler).not.toHaveBeenCalled();
  expect(currentHandler).toHaveBeenCalledTimes(1);
});
