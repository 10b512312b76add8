import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { renderInApp } from '@/components/testing/render';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

function Example({ onClosed }) {
  const [visible, setVisible] = useState(false);
  return (
    <>
      <Button label="열기" onPress={() => setVisible(true)} />
      <Sheet visible={visible} title="댓글" onClose={() => setVisible(false)} onClosed={onClosed}>
        <TextField label="내용" error="내용을 입력해 주세요." />
      </Sheet>
    </>
  );
}

test('a sheet opens, holds an uncontrolled field, and reports once that it has closed', () => {
  const onClosed = jest.fn();
  renderInApp(<Example onClosed={onClosed} />);
  expect(screen.queryByLabelText('내용')).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: '열기' }));
  expect(screen.getByLabelText('내용').props.value).toBeUndefined();
  expect(screen.getByRole('alert')).toHaveTextContent('내용을 입력해 주세요.');
  expect(onClosed).not.toHaveBeenCalled();

  fireEvent.press(screen.getByRole('button', { name: '닫기' }));
  expect(screen.queryByLabelText('내용')).toBeNull();
  expect(onClosed).toHaveBeenCalledTimes(1);
});
