import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { closing } from '@/components/testing/bottomSheet';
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

function Chooser({ onChosen }) {
  const [choice, setChoice] = useState();
  return (
    <Sheet visible={!choice} title="팀" onClose={jest.fn()} onClosed={() => onChosen(choice)}>
      <Button label="첼시" onPress={() => setChoice('chelsea')} />
    </Sheet>
  );
}

test('what was chosen as the sheet closed is known once it has gone', () => {
  const onChosen = jest.fn();
  renderInApp(<Chooser onChosen={onChosen} />);
  fireEvent.press(screen.getByRole('button', { name: '첼시' }));
  expect(onChosen.mock.calls).toEqual([['chelsea']]);
});

test('a sheet that is asked for while it slides away comes back', () => {
  const slide = jest.spyOn(closing, 'slide').mockImplementationOnce(() => undefined);
  const onClosed = jest.fn();
  renderInApp(<Example onClosed={onClosed} />);
  for (const name of ['열기', '닫기', '열기'])
    fireEvent.press(screen.getByRole('button', { name }));

  act(slide.mock.calls[0][0]);
  expect(screen.getByLabelText('내용')).toBeOnTheScreen();
  expect(onClosed).not.toHaveBeenCalled();
});
