import { render, screen } from '@testing-library/react-native';
import { memo } from 'react';
import { Text } from 'react-native';

import { sendPickerResult, usePickerListener } from '@/navigation/pickerResults';

const MemoizedListener = memo(function MemoizedListener({ onPick }) {
  return <Text testID="pickerId">{usePickerListener(onPick)}</Text>;
});

it('calls the latest listener of a memoised component', () => {
  const latestListener = jest.fn();
  render(<MemoizedListener onPick={jest.fn()} />);
  screen.rerender(<MemoizedListener onPick={latestListener} />);

  sendPickerResult(screen.getByTestId('pickerId').props.children, ['sam']);

  expect(latestListener).toHaveBeenCalledWith(['sam']);
});
