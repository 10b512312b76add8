import type { ReactNode } from 'react';
import { ENGINES, type ItemStatus } from '@/contract/kinds';
import type { DeskState, ItemCounts } from '@/contract/schemas/desk';
import { showTime } from '../lib/korean-time';
import { Chips, Search } from '../ui/filters';
import { Choice } from './ItemChoice';
import { DESK_CHANGES, useReply } from './ItemQueries';
import { ENGINE_WORDS, showCount } from './ItemWords';

export interface Filters {
  list: ItemStatus | 'reported';
  source: string;
  engine: string;
  q: string;
}

export function queryOf({ list, ...others }: Filters): Record<string, string> {
  return {
    ...others,
    ...(list === 'reported' ? { status: 'published', reported: 'true' } : { status: list }),
  };
}

function listsOf(state: DeskState | undefined): Record<Filters['list'], string> {
  const counted = (words: string, count = 0): string =>
    count > 0 ? `${words} ${showCount(count)}` : words;
  return {
    published: '게시됨',
    reported: counted('번역 신고', state?.reported),
    pending: counted('대기', state?.pending),
    failed: counted('실패', state?.failed),
    held: counted('보류', state?.held),
    hidden: '숨김',
  };
}

function ModelNotice({ model, pending }: DeskState): ReactNode {
  if (model.state === 'off' && pending > 0) {
    return <p className="hint">번역 모델을 쓰지 않아요. 대기 중인 뉴스는 직접 써야 게시돼요.</p>;
  }
  if (model.state !== 'unavailable') return null;
  return (
    <p className="reason">
      {`번역 모델을 쓸 수 없어요 (${showTime(model.since!)}부터). `}
      <span lang="en">{model.obstacle}</span>
    </p>
  );
}

interface Props {
  filters: Filters;
  onChange: (filters: Filters) => void;
  /** Buttons beside the search. */
  children: ReactNode;
}

export function ItemFilters({ filters, onChange, children }: Props): ReactNode {
  const { list, source, engine } = filters;
  const state = useReply<DeskState>('/desk');
  // Counting the whole archive is too much work to repeat for every post that arrives.
  const counts = useReply<ItemCounts>(
    `/items/counts?${new URLSearchParams(queryOf(filters))}`,
    list === 'published' ? [] : DESK_CHANGES,
  );
  const sources = counts?.sources ?? [];
  const choice = (value: string, words: string, count = 0): [string, string] => [
    value,
    `${words} (${showCount(count)})`,
  ];
  const sourceChoices = [
    choice(
      '',
      '모든 출처',
      sources.reduce((sum, { count }) => sum + count, 0),
    ),
    ...sources.map(({ key, name, count }) => choice(key, name, count)),
    // Its last item has just left the list.
    ...(source && !sources.some(({ key }) => key === source) ? [choice(source, source)] : []),
  ];
  return (
    <>
      <Chips
        label="뉴스 상태"
        choices={listsOf(state)}
        value={list}
        onChange={(chosen) => onChange({ ...filters, list: chosen, source: '', engine: '' })}
      />
      {state && <ModelNotice {...state} />}
      <div className="columns">
        <Choice<string>
          label="출처"
          value={source}
          choices={sourceChoices}
          onChange={(chosen) => onChange({ ...filters, source: chosen })}
        />
        {(list === 'published' || list === 'reported' || list === 'hidden') && (
          <Choice<string>
            label="작성 방식"
            value={engine}
            choices={[
              ['', '모두'],
              ...ENGINES.map((each) => choice(each, ENGINE_WORDS[each], counts?.engines[each])),
            ]}
            onChange={(chosen) => onChange({ ...filters, engine: chosen })}
          />
        )}
      </div>
      <div className="row spread">
        <Search label="제목으로 찾기" onSearch={(q) => onChange({ ...filters, q })} />
        <div className="row">{children}</div>
      </div>
    </>
  );
}
