import type { ReactNode } from 'react';
import { CURRENCIES, CURRENCIES_KO } from '@/contract/kinds';
import { WON_RATE } from '@/contract/limits';
import type { WonRate } from '@/contract/schemas/won';
import { API, call } from '../lib/api';
import { showTime } from '../lib/korean-time';
import { useList } from '../lib/queries';
import { Field, Form } from '../ui/Form';
import { useDraft } from '../ui/useDraft';

function RateForm({ currency, rate }: Pick<WonRate, 'currency'> & { rate?: WonRate }): ReactNode {
  const { values, setValues, field } = useDraft({ won: '' });
  const save = () =>
    call('PUT', `${API}/won-rates`, { currency, ...values }).then(() => setValues({ won: '' }));
  const name = CURRENCIES_KO[currency];
  return (
    <div className="card">
      <Form title={name} submit="환율 저장" run={save} done={`${name} 환율을 저장했어요.`}>
        <p className="hint">
          {rate
            ? `지금 ${rate.won.toLocaleString('ko-KR')}원 · ${showTime(rate.setAt)} 입력`
            : '환율이 없어서 원화를 표시하지 않아요.'}
        </p>
        <Field label={`1${name}당 원`} {...field('won')} />
      </Form>
    </div>
  );
}

export function WonRates(): ReactNode {
  const rates = useList<WonRate>('/won-rates').data?.pages[0]?.items;
  return (
    <>
      <p className="hint">
        {`소식의 이적료 옆에 원화 어림값을 보여 줘요. 입력한 지 ${WON_RATE.keptDays}일이 지난 환율은 쓰지 않아요.`}
      </p>
      {CURRENCIES.map((currency) => (
        <RateForm
          key={currency}
          currency={currency}
          rate={rates?.find((rate) => rate.currency === currency)}
        />
      ))}
    </>
  );
}
