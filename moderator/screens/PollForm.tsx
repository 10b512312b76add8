import { millisecondsInDay } from 'date-fns/constants';
import { type ReactNode, useState } from 'react';
import { CONSOLE_LENGTHS, POLL_OPTIONS } from '@/contract/limits';
import type { PollDraft } from '@/contract/schemas/polls';
import { API, call, Failure } from '../lib/api';
import { fromTimeField, toTimeField } from '../lib/korean-time';
import { Field, Form } from '../ui/Form';
import { useDraft } from '../ui/useDraft';
import { type ChosenIssue, IssuesToPoll } from './IssuesToPoll';

const NO_OPTIONS = Array<string>(POLL_OPTIONS.min).fill('');

function freshDraft(): Omit<PollDraft, 'options' | 'clusterId'> {
  const now = Date.now();
  return {
    question: '',
    opensAt: toTimeField(now),
    closesAt: toTimeField(now + millisecondsInDay),
  };
}

export function PollForm(): ReactNode {
  const { values, setValues, field } = useDraft(freshDraft());
  const [options, setOptions] = useState(NO_OPTIONS);
  const [issue, setIssue] = useState<ChosenIssue>(null);

  function instantOf(name: 'opensAt' | 'closesAt'): string {
    const instant = fromTimeField(values[name]);
    if (!instant) throw new Failure('field_empty', name);
    return instant;
  }

  async function save(): Promise<void> {
    const times = { opensAt: instantOf('opensAt'), closesAt: instantOf('closesAt') };
    await call('POST', `${API}/polls`, {
      ...values,
      ...times,
      options,
      clusterId: issue?.id,
    } satisfies PollDraft);
    setValues(freshDraft());
    setOptions(NO_OPTIONS);
    setIssue(null);
  }

  return (
    <Form title="새 투표" submit="투표 등록" run={save} done="투표를 등록했어요.">
      <IssuesToPoll chosen={issue} onChoose={setIssue} />
      <Field label="질문" most={CONSOLE_LENGTHS.question} {...field('question')} />
      <div className="columns">
        {options.map((option, position) => (
          <Field
            key={position}
            name={`options.${position}`}
            label={`선택지 ${position + 1}`}
            most={CONSOLE_LENGTHS.option}
            value={option}
            onChange={(typed) => setOptions(options.with(position, typed))}
          />
        ))}
      </div>
      <div className="row">
        <button
          type="button"
          disabled={options.length === POLL_OPTIONS.max}
          onClick={() => setOptions([...options, ''])}>
          선택지 추가
        </button>
        <button
          type="button"
          disabled={options.length === POLL_OPTIONS.min}
          onClick={() => setOptions(options.slice(0, -1))}>
          마지막 선택지 빼기
        </button>
      </div>
      <div className="columns">
        <Field label="시작 (한국 시간)" type="datetime-local" {...field('opensAt')} />
        <Field label="마감 (한국 시간)" type="datetime-local" {...field('closesAt')} />
      </div>
      <p className="hint">시작된 투표는 고치거나 삭제할 수 없고, 일찍 마감할 수만 있어요.</p>
    </Form>
  );
}
