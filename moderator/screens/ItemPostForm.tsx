import { type ReactNode, useState } from 'react';
import { CONSOLE_LENGTHS } from '@/contract/limits';
import type { ItemRecord, PostDraft } from '@/contract/schemas/desk';
import { API, call, Failure } from '../lib/api';
import { fromTimeField, toTimeField } from '../lib/korean-time';
import { Field, Form } from '../ui/Form';
import { useDraft } from '../ui/useDraft';
import { Choice } from './ItemChoice';

const POSTER_KINDS: Record<PostDraft['posterKind'], string> = {
  outlet: '언론사 기사',
  account: '기자나 구단의 계정 글',
};

interface Props {
  onAdded: (item: ItemRecord) => void;
  onClose: () => void;
}

export function ItemPostForm({ onAdded, onClose }: Props): ReactNode {
  const [openedAt] = useState(() => toTimeField(Date.now()));
  const { values, field } = useDraft({
    url: '',
    poster: '',
    postedAt: openedAt,
    title: '',
    text: '',
  });
  const [posterKind, setPosterKind] = useState<PostDraft['posterKind']>('outlet');

  async function add(): Promise<void> {
    const postedAt = fromTimeField(values.postedAt);
    if (!postedAt) throw new Failure('not_past', 'postedAt');
    const draft: PostDraft = { ...values, posterKind, postedAt };
    onAdded(await call<ItemRecord>('POST', `${API}/items`, draft));
  }

  function cancel(): void {
    if (!(values.title + values.text) || window.confirm('쓰던 내용을 버릴까요?')) onClose();
  }

  return (
    <div className="card">
      <Form
        title="글 추가"
        submit="추가"
        run={add}
        done="글을 추가했어요. 한국어를 확인해 주세요."
        buttons={
          <button type="button" onClick={cancel}>
            취소
          </button>
        }>
        <Field label="원문 링크" placeholder="https://" {...field('url')} />
        <div className="columns">
          <Field label="올린 곳이나 사람" placeholder="예: Fabrizio Romano" {...field('poster')} />
          <Choice
            label="글의 종류"
            value={posterKind}
            choices={Object.entries(POSTER_KINDS)}
            onChange={setPosterKind}
          />
          <Field label="올린 시각 (한국 시간)" type="datetime-local" {...field('postedAt')} />
        </div>
        <Field label="영어 제목 (선택)" most={CONSOLE_LENGTHS.headline} {...field('title')} />
        <Field label="영어 본문" rows={4} most={CONSOLE_LENGTHS.post} {...field('text')} />
        <p className="hint">
          수집한 글과 똑같이 처리해요. 자동으로 쓸 수 있으면 바로 게시되고, 아니면 직접 쓸 수
          있어요.
        </p>
      </Form>
    </div>
  );
}
