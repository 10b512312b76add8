import type { ReactNode } from 'react';
import { MAX_WRITE_ATTEMPTS } from '@/contract/limits';
import type { ItemRecord } from '@/contract/schemas/desk';
import { API, call } from '../lib/api';
import { showTime } from '../lib/korean-time';
import { ActionButton } from '../ui/ActionButton';
import { isUnwritten } from './ItemEditor';
import { clubName, useClubs } from './ItemQueries';
import { CATEGORY_WORDS, ENGINE_WORDS, FAULT_WORDS, STAGE_WORDS } from './ItemWords';

const ACTIONS = {
  release: ['리그 뉴스가 맞음', '보류를 풀었어요.'],
  retry: ['다시 시도', '번역 대기열에 다시 넣었어요.'],
  dismiss: ['제외', '뉴스를 제외했어요. 숨김 목록에서 복구할 수 있어요.'],
  keep: ['번역에 문제없음', '번역 신고를 닫았어요.'],
  hide: ['숨기기', '뉴스를 숨겼어요.'],
  restore: ['복구', '뉴스를 복구했어요.'],
} as const;

function verbsFor({ status, reports }: ItemRecord): (keyof typeof ACTIONS)[] {
  if (status === 'published') return reports.length > 0 ? ['keep', 'hide'] : ['hide'];
  if (status === 'hidden') return ['restore'];
  return [status === 'held' ? 'release' : 'retry', 'dismiss'];
}

export function ItemButtons({ item, onEdit }: { item: ItemRecord; onEdit: () => void }): ReactNode {
  if (item.withdrawn) return <small>원문이 삭제되거나 바뀌어서 자동으로 숨겨졌어요.</small>;
  const isWriting = isUnwritten(item);
  return (
    <div className="row">
      {(isWriting || item.engine) && (
        <button type="button" onClick={onEdit}>
          {isWriting ? '직접 쓰기' : '고치기'}
        </button>
      )}
      {verbsFor(item).map((verb) => (
        <ActionButton
          key={verb}
          run={() => call('POST', `${API}/items/${item.id}/${verb}`)}
          done={ACTIONS[verb][1]}>
          {ACTIONS[verb][0]}
        </ActionButton>
      ))}
      {isWriting && item.attempts > 0 && (
        <small>{`번역 실패 ${item.attempts}/${MAX_WRITE_ATTEMPTS}회`}</small>
      )}
    </div>
  );
}

function Tags({ item }: { item: ItemRecord }): ReactNode {
  const clubs = useClubs();
  const { engine, category, transferStage, clubIds, gossip, rewriting } = item;
  const filing = [
    CATEGORY_WORDS[category],
    transferStage !== 'none' && STAGE_WORDS[transferStage],
    ...clubIds.map((id) => clubName(clubs, id)),
  ];
  return (
    <div className="row">
      {rewriting && <span className="tag danger">원문이 바뀌어 다시 써야 함</span>}
      {engine && (
        <span className={engine === 'model' ? 'tag hot' : 'tag'}>{ENGINE_WORDS[engine]}</span>
      )}
      {gossip && <span className="tag">가십</span>}
      <small>{filing.filter(Boolean).join(' · ')}</small>
    </div>
  );
}

/** All that a moderator reads of an item. An open editor shows the Korean and the tags itself. */
export function ItemCard({ item, isEditing }: { item: ItemRecord; isEditing: boolean }): ReactNode {
  return (
    <>
      <div className="row">
        <strong>{item.sourceName}</strong>
        {item.postedAt && <small>{showTime(item.postedAt)}</small>}
        <a href={item.originalUrl} target="_blank" rel="noreferrer">
          원문 보기
        </a>
      </div>
      {!isEditing && <Tags item={item} />}
      {item.titleKo && !isEditing && (
        <div>
          <h2>{item.titleKo}</h2>
          <p>{`${item.summaryKo} ${item.moreKo}`}</p>
        </div>
      )}
      <p className="inset typed" lang="en">
        {item.originalTitle && <strong>{item.originalTitle}</strong>}
        {item.originalText}
      </p>
      {item.statusReason && (
        <p className="reason">
          사유: <span lang="en">{item.statusReason}</span>
        </p>
      )}
      {item.reports.map(({ reason, count, notes }) => (
        <div key={reason}>
          <p className="fault">{`번역 신고 ${count}건 · ${FAULT_WORDS[reason]}`}</p>
          {notes.map((note, at) => (
            <p key={at} className="typed">{`“${note}”`}</p>
          ))}
        </div>
      ))}
    </>
  );
}
