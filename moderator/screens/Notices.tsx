import type { ReactNode } from 'react';
import { CONSOLE_LENGTHS } from '@/contract/limits';
import type { NoticeDraft } from '@/contract/schemas/moderation';
import type { Notice } from '@/contract/schemas/notices';
import { API, call } from '../lib/api';
import { showTime } from '../lib/korean-time';
import { useList } from '../lib/queries';
import { ActionButton } from '../ui/ActionButton';
import { Cards } from '../ui/Cards';
import { Field, Form } from '../ui/Form';
import { useDraft } from '../ui/useDraft';

const BLANK: NoticeDraft = { title: '', body: '' };

export function Notices(): ReactNode {
  const list = useList<Notice>('/notices');
  const { values, setValues, field } = useDraft(BLANK);
  const post = () => call('POST', `${API}/notices`, values).then(() => setValues(BLANK));
  return (
    <>
      <div className="card">
        <Form title="새 공지" submit="공지 올리기" run={post} done="공지를 올렸어요.">
          <Field label="제목" most={CONSOLE_LENGTHS.title} {...field('title')} />
          <Field label="내용" rows={5} most={CONSOLE_LENGTHS.notice} {...field('body')} />
        </Form>
      </div>
      <Cards list={list} keyOf={({ id }) => id} empty="아직 올린 공지가 없어요.">
        {({ id, title, body, postedAt }) => (
          <>
            <h2>{title}</h2>
            <p className="typed">{body}</p>
            <div className="row spread">
              <small>{showTime(postedAt)}</small>
              <ActionButton
                tone="danger"
                question="이 공지를 삭제할까요?"
                run={() => call('DELETE', `${API}/notices/${id}`)}
                done="공지를 삭제했어요.">
                삭제
              </ActionButton>
            </div>
          </>
        )}
      </Cards>
    </>
  );
}
