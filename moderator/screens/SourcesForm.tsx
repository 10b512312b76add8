import { type ReactNode, useState } from 'react';
import { CONSOLE_LENGTHS } from '@/contract/limits';
import { API, call, Failure } from '../lib/api';
import { ActionButton } from '../ui/ActionButton';
import { Chips } from '../ui/filters';
import { Field, Form } from '../ui/Form';
import { useDraft } from '../ui/useDraft';
import { TrialResult, useTrial } from './SourcesTrial';

const BLANK = { name: '', address: '', timeZone: '' };
const PICTURES = { no: '사진 없이', yes: '사진 사용 허락받음' };

/** A source is tried before it can be added, and again after each change to it. */
export function SourcesForm({ onClose }: { onClose: () => void }): ReactNode {
  const { values, field } = useDraft(BLANK);
  const [pictures, setPictures] = useState<keyof typeof PICTURES>('no');
  const [tried, setTried] = useState<typeof BLANK | null>(null);
  const trial = useTrial();
  const isTried = tried === values;
  const add = (): Promise<void> =>
    call('POST', `${API}/sources`, { ...values, images: pictures === 'yes' }).then(
      onClose,
      // This button is outside the form, so its fault is announced and not put beside a field.
      ({ code }: Failure) => Promise.reject(new Failure(code)),
    );
  return (
    <div className="card stack">
      <Form
        title="새 소스"
        submit="미리 보기"
        run={() => trial.run(values).then(() => setTried(values))}
        done="미리 보기를 불러왔어요."
        buttons={
          <button type="button" onClick={onClose}>
            취소
          </button>
        }>
        <Field
          label="매체나 기자 이름"
          most={CONSOLE_LENGTHS.sourceName}
          placeholder="영문으로"
          {...field('name')}
        />
        <Field label="주소" placeholder="RSS, 블루스카이, 텔레그램" {...field('address')} />
        <p className="hint">
          텔레그램 채널은 이름에 기자의 X 아이디를 적어 주세요. 그 기자의 X 글 링크가 달린 메시지만
          가져와요.
        </p>
        <Field label="시간대 (선택)" placeholder="Europe/London" {...field('timeZone')} />
        <Chips label="사진" choices={PICTURES} value={pictures} onChange={setPictures} />
      </Form>
      {isTried && <TrialResult trial={trial} />}
      {isTried && (
        <div className="row">
          <ActionButton tone="main" run={add} done="소스를 추가했어요. 곧 수집해요.">
            이 소스 추가
          </ActionButton>
        </div>
      )}
    </div>
  );
}
