import type { ReactNode } from 'react';
import type { Credentials, Moderator } from '@/contract/schemas/moderation';
import { APP_NAME } from '@/contract/app-name';
import { API, call, Failure } from './lib/api';
import { queryClient, SESSION } from './lib/queries';
import { Field, Form } from './ui/Form';
import { useDraft } from './ui/useDraft';

export function SignIn(): ReactNode {
  const { values, field } = useDraft<Credentials>({ name: '', password: '' });
  const signIn = () =>
    call<Moderator>('POST', `${API}/session`, values).then(
      (moderator) => queryClient.setQueryData(SESSION, moderator),
      // Beside the field, where a phone's keyboard does not cover it.
      ({ code }: Failure) => Promise.reject(new Failure(code, 'password')),
    );
  return (
    <main className="gate stack">
      <h1>{APP_NAME} 운영 콘솔</h1>
      <div className="card">
        <Form title="운영자 로그인" submit="로그인" run={signIn} done="로그인했어요.">
          <Field label="이름" autoComplete="username" {...field('name')} />
          <Field
            label="비밀번호"
            type="password"
            autoComplete="current-password"
            {...field('password')}
          />
        </Form>
      </div>
      <p className="hint">계정과 비밀번호는 서버 관리자에게 받을 수 있어요.</p>
    </main>
  );
}
