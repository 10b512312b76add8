import { type ReactNode, useState } from 'react';
import { CONSOLE_LENGTHS, MOST_ITEM_CLUBS, SUMMARY_MAX_LENGTH } from '@/contract/limits';
import type { Correction, ItemRecord, TypedKorean } from '@/contract/schemas/desk';
import { API, call } from '../lib/api';
import { Field, Form } from '../ui/Form';
import { useDraft } from '../ui/useDraft';
import { Choice } from './ItemChoice';
import { clubName, useClubs } from './ItemQueries';
import { CATEGORY_WORDS, STAGE_WORDS } from './ItemWords';

type Tags = Pick<ItemRecord, 'clubIds' | 'category' | 'transferStage'>;

const koreanOf = ({ titleKo, summaryKo, moreKo }: ItemRecord): TypedKorean => ({
  titleKo,
  summaryKo,
  moreKo,
});
const tagsOf = ({ clubIds, category, transferStage }: ItemRecord): Tags => ({
  clubIds,
  category,
  transferStage,
});

export const isUnwritten = ({ status }: ItemRecord): boolean =>
  status === 'pending' || status === 'failed' || status === 'held';

function TagFields({ tags, onChange }: { tags: Tags; onChange: (tags: Tags) => void }): ReactNode {
  const clubs = useClubs();
  const { clubIds, category, transferStage } = tags;
  const others = clubs
    .filter(({ id }) => !clubIds.includes(id) && clubIds.length < MOST_ITEM_CLUBS)
    .sort((a, b) => Number(b.inLeague) - Number(a.inLeague))
    .map(({ id, nameKo }): [string, string] => [id, nameKo]);
  return (
    <>
      <div className="columns">
        <Choice
          label="종류"
          value={category}
          choices={Object.entries(CATEGORY_WORDS)}
          onChange={(chosen) => onChange({ ...tags, category: chosen })}
        />
        {category === 'transfer' && (
          <Choice
            label="이적 단계"
            value={transferStage}
            choices={Object.entries(STAGE_WORDS)}
            onChange={(chosen) => onChange({ ...tags, transferStage: chosen })}
          />
        )}
        <Choice<string>
          label="구단 추가"
          value=""
          choices={[['', '구단 선택'], ...others]}
          onChange={(id) => onChange({ ...tags, clubIds: [...clubIds, id] })}
        />
      </div>
      <div role="group" aria-label="이 뉴스의 구단" className="row">
        {clubIds.map((id) => (
          <button
            key={id}
            type="button"
            className="chip"
            aria-label={`${clubName(clubs, id)} 빼기`}
            onClick={() => onChange({ ...tags, clubIds: clubIds.filter((each) => each !== id) })}>
            {`${clubName(clubs, id)} ×`}
          </button>
        ))}
        {clubIds.length === 0 && <small>구단이 없으면 팀별 피드에 나오지 않아요.</small>}
      </div>
    </>
  );
}

interface OvertakenProps {
  latest: ItemRecord;
  onKeepMine: () => void;
  onTakeTheirs: () => void;
}

function Overtaken({ latest, onKeepMine, onTakeTheirs }: OvertakenProps): ReactNode {
  const clubs = useClubs();
  const { titleKo, summaryKo, moreKo, category, transferStage, clubIds } = latest;
  const stage = category === 'transfer' ? [STAGE_WORDS[transferStage]] : [];
  const tags = [CATEGORY_WORDS[category], ...stage, ...clubIds.map((id) => clubName(clubs, id))];
  return (
    <div role="alert" className="inset">
      <p className="fault">
        쓰는 사이에 다른 운영자나 원문 수정, 번역으로 이 뉴스가 바뀌었어요. 확인해야 저장할 수
        있어요.
      </p>
      <strong>{titleKo || '지금은 한국어가 없어요.'}</strong>
      <p>{`${summaryKo} ${moreKo}`}</p>
      <small>{tags.join(' · ')}</small>
      <div className="row">
        {titleKo && (
          <button type="button" onClick={onTakeTheirs}>
            바뀐 내용 불러오기
          </button>
        )}
        <button type="button" onClick={onKeepMine}>
          내가 쓴 글로 계속
        </button>
      </div>
    </div>
  );
}

/** It saves against the version that the moderator last saw, so nobody's work is erased unseen. */
export function ItemEditor({
  item,
  onClose,
}: {
  item: ItemRecord;
  onClose: () => void;
}): ReactNode {
  const [version, setVersion] = useState(item.version);
  const { values, setValues, field } = useDraft(koreanOf(item));
  const [tags, setTags] = useState(tagsOf(item));
  const [removePicture, setRemovePicture] = useState(false);
  const correction: Correction = { ...values, ...tags, version, removePicture };
  const isWriting = isUnwritten(item);

  function takeTheirs(): void {
    setValues(koreanOf(item));
    setTags(tagsOf(item));
    setVersion(item.version);
  }

  function cancel(): void {
    const isUntouched = JSON.stringify(values) === JSON.stringify(koreanOf(item));
    if (isUntouched || window.confirm('쓰던 내용을 버릴까요?')) onClose();
  }

  return (
    <Form
      title={isWriting ? '한국어 쓰기' : '한국어 고치기'}
      submit={isWriting ? '게시' : '저장'}
      run={() => call('PUT', `${API}/items/${item.id}`, correction).then(onClose)}
      done={isWriting ? '뉴스를 게시했어요.' : '뉴스를 고쳤어요.'}
      buttons={
        <button type="button" onClick={cancel}>
          취소
        </button>
      }>
      <Field label="제목" most={CONSOLE_LENGTHS.title} {...field('titleKo')} />
      <Field label="요약" rows={3} most={SUMMARY_MAX_LENGTH} {...field('summaryKo')} />
      <Field label="이어지는 내용" rows={3} most={CONSOLE_LENGTHS.detail} {...field('moreKo')} />
      <TagFields tags={tags} onChange={setTags} />
      {item.hasPicture && (
        <div className="row">
          <button
            type="button"
            className="chip"
            aria-pressed={removePicture}
            onClick={() => setRemovePicture(!removePicture)}>
            릴스 그림 빼기
          </button>
          <p className="hint grow">이름, 금액, 구단이나 단계를 바꾸면 그림은 자동으로 빠져요.</p>
        </div>
      )}
      {item.version !== version && (
        <Overtaken
          latest={item}
          onKeepMine={() => setVersion(item.version)}
          onTakeTheirs={takeTheirs}
        />
      )}
    </Form>
  );
}
