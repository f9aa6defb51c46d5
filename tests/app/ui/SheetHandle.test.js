import { fireEvent, render, screen } from '@testing-library/react-native';
import SheetHandle, { SheetSnapContext } from '../../../components/map/SheetHandle';

test.each([
  { actionName: 'increment', snapIndex: 1, expectedIndex: 2 },
  { actionName: 'decrement', snapIndex: 1, expectedIndex: 0 },
  { actionName: 'increment', snapIndex: 2, expectedIndex: 2 },
  { actionName: 'decrement', snapIndex: 0, expectedIndex: 0 },
])('$actionName at snap index $snapIndex requests $expectedIndex', ({ actionName, snapIndex, expectedIndex }) => {
  const snapToIndex = jest.fn();
  render(
    <SheetSnapContext value={{ snapIndex, maxSnapIndex: 2, snapToIndex }}>
      <SheetHandle />
    </SheetSnapContext>,
  );

  fireEvent(screen.getByLabelText('List height'), 'accessibilityAction', { nativeEvent: { actionName } });

  expect(snapToIndex).toHaveBeenCalledWith(expectedIndex);
});
