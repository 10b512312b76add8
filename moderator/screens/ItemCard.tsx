import { type ReactNode, useState } from 'react';
import { CONSOLE_LENGTHS, MAX_WRITE_ATTEMPTS, SUMMARY_MAX_LENGTH } from '@/contract/limits';
import type { Correction, ItemRecord } from '@/contract/schemas/moderation';
import { API, call } from '../lib/api';
import { showTime } from '../lib/korean-time';
import { ActionButton } from '../ui/ActionButton';
import { Field, Form } from '../ui/Form';
import { useDraft } from '../ui/useDraft';

export const isStuck = (status: ItemRecord['status']): boolean =>
  status === 'pending' || status === 'failed';

function CorrectionForm({ item, onClose }: { item: ItemRecord; onClose: () => void }): ReactNode {
  const { id, titleKo, summaryKo, moreKo } = item;
  const { values, field } = useDraft<Correction>({ titleKo, summaryKo, moreKo });
  return (
    <Form
      title="한국어 고치기"
      submit="저장"
      run={() => call('PUT', `${API}/items/${id}`, values).then(onClose)}
      done="뉴스를 고쳤어요."
      buttons={
        <button type="button" onClick={onClose}>
          취소
        </button>
      }>
      <Field label="제목" most={CONSOLE_LENGTHS.title} {...field('titleKo')} />
      <Field label="요약" rows={3} most={SUMMARY_MAX_LENGTH} {...field('summaryKo')} />
      <Field label="이어지는 내용" rows={3} most={CONSOLE_LENGTHS.detail} {...field('moreKo')} />
      <p className="hint">고친 뉴스는 릴스에서 이적료나 스코어 그림 없이 글로만 보여요.</p>
    </Form>
  );
}

function ItemButtons({ item, onEdit }: { item: ItemRecord; onEdit: () => void }): ReactNode {
  const button = (verb: string, label: string, done: string): ReactNode => (
    <ActionButton run={() => call('POST', `${API}/items/${item.id}/${verb}`)} done={done}>
      {label}
    </ActionButton>
  );
  if (item.withdrawn) return <small>원문이 삭제되거나 바뀌어서 자동으로 숨겨졌어요.</small>;
  if (isStuck(item.status)) {
    return (
      <>
        {button('retry', '다시 시도', '번역 대기열에 다시 넣었어요.')}
        <small>{`번역 실패 ${item.attempts}/${MAX_WRITE_ATTEMPTS}회`}</small>
      </>
    );
  }
  return (
    <>
      <button type="button" onClick={onEdit}>
        고치기
      </button>
      {item.status === 'published'
        ? button('hide', '숨기기', '뉴스를 숨겼어요.')
        : button('restore', '복구', '뉴스를 복구했어요.')}
    </>
  );
}

export function ItemCard({ item }: { item: ItemRecord }): ReactNode {
  const [isEditing, setEditing] = useState(false);
  return (
    <>
      <div className="row">
        <strong>{item.sourceName}</strong>
        {item.postedAt && <small>{showTime(item.postedAt)}</small>}
        <a href={item.originalUrl} target="_blank" rel="noreferrer">
          원문 보기
        </a>
      </div>
      {item.titleKo && !isEditing && (
        <div>
          <h2>{item.titleKo}</h2>
          <p>{`${item.summaryKo} ${item.moreKo}`}</p>
        </div>
      )}
      <p className="inset" lang="en">
        {item.originalTitle && <strong>{item.originalTitle}</strong>}
        {item.originalText}
      </p>
      {item.statusReason && (
        <p className="reason">
          사유: <span lang="en">{item.statusReason}</span>
        </p>
      )}
      {isEditing ? (
        <CorrectionForm item={item} onClose={() => setEditing(false)} />
      ) : (
        <div className="row">
          <ItemButtons item={item} onEdit={() => setEditing(true)} />
        </div>
      )}
    </>
  );
}
