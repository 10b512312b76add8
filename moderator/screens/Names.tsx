import { type ReactNode, useRef } from 'react';
import type { NameDraft, UnknownName } from '@/contract/schemas/desk';
import { API, call } from '../lib/api';
import { showTime } from '../lib/korean-time';
import { useList } from '../lib/queries';
import { Cards } from '../ui/Cards';
import { Field, Form } from '../ui/Form';
import { useDraft } from '../ui/useDraft';

const BLANK: NameDraft = { name: '', nameKo: '', shortKo: '' };

export function Names(): ReactNode {
  const list = useList<UnknownName>(`${API}/names/unknown`, {}, { follows: ['console:names'] });
  const { values, setValues, field } = useDraft(BLANK);
  const formCard = useRef<HTMLDivElement>(null);
  const add = () => call('POST', `${API}/names`, values).then(() => setValues(BLANK));

  function startWith(name: string): void {
    setValues({ ...BLANK, name });
    formCard.current?.querySelector<HTMLElement>('[name=nameKo]')?.focus();
  }

  return (
    <>
      <div className="card" ref={formCard}>
        <Form title="이름 추가" submit="사전에 추가" run={add} done="사전에 추가했어요.">
          <div className="columns">
            <Field label="원문 이름" placeholder="예: Virgil van Dijk" {...field('name')} />
            <Field label="한글 이름" placeholder="예: 버질 반 다이크" {...field('nameKo')} />
            <Field label="짧은 이름 (선택)" placeholder="예: 반 다이크" {...field('shortKo')} />
          </div>
          <p className="hint">
            앞으로 쓰는 뉴스부터 적용돼요. 이미 있는 이름을 다시 추가하면 표기가 바뀌어요.
          </p>
        </Form>
      </div>
      <h2>사전에 없는 이름</h2>
      <Cards list={list} keyOf={({ name }) => name} empty="최근 뉴스의 이름은 모두 사전에 있어요.">
        {({ name, postCount, seenAt }) => (
          <div className="row spread">
            <div className="grow">
              <h3 lang="en">{name}</h3>
              <small>{`글 ${postCount}개 · 최근 ${showTime(seenAt)}`}</small>
            </div>
            <button type="button" onClick={() => startWith(name)}>
              표기 입력
            </button>
          </div>
        )}
      </Cards>
    </>
  );
}
