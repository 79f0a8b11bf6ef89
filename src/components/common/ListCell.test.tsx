import { render, screen } from '@testing-library/react-native';

import { ListCell } from './ListCell';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 320, height: 60 } } };

function renderCell() {
  const onLayout = jest.fn();
  render(<ListCell testID="cell" onLayout={onLayout} />);
  const handleLayout = screen.getByTestId('cell').props.onLayout;
  return { onLayout, sendLayoutEvent: () => handleLayout(LAYOUT_EVENT) };
}

test('reports the layout of a mounted row', () => {
  const { onLayout, sendLayoutEvent } = renderCell();

  sendLayoutEvent();

  expect(onLayout).toHaveBeenCalledWith(LAYOUT_EVENT);
});

test('drops a layout event that arrives after the row has unmounted', () => {
  const { onLayout, sendLayoutEvent } = renderCell();

  screen.unmount();
  sendLayoutEvent();

  expect(onLayout).not.toHaveBeenCalled();
});
