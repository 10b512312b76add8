import { Activity, type ReactNode, useSyncExternalStore } from 'react';
import { APP_NAME } from '@/contract/app-name';
import { API, call } from './lib/api';
import { ActionLog } from './screens/ActionLog';
import { Chat, Comments } from './screens/Comments';
import { Items } from './screens/Items';
import { Members } from './screens/Members';
import { Names } from './screens/Names';
import { Notices } from './screens/Notices';
import { Overview } from './screens/Overview';
import { Polls } from './screens/Polls';
import { Reports } from './screens/Reports';
import { Sources } from './screens/Sources';
import { WonRates } from './screens/WonRates';
import { ActionButton } from './ui/ActionButton';

const SCREENS = [
  { hash: '#status', title: '현황', Body: Overview },
  { hash: '#reports', title: '신고', Body: Reports },
  { hash: '#comments', title: '댓글', Body: Comments },
  { hash: '#chat', title: '채팅', Body: Chat },
  { hash: '#members', title: '회원', Body: Members },
  { hash: '#polls', title: '투표', Body: Polls },
  { hash: '#notices', title: '공지', Body: Notices },
  { hash: '#items', title: '뉴스', Body: Items },
  { hash: '#sources', title: '소스', Body: Sources },
  { hash: '#names', title: '이름 사전', Body: Names },
  { hash: '#won', title: '환율', Body: WonRates },
  { hash: '#log', title: '기록', Body: ActionLog },
] as const;

function watchHash(onChange: () => void): () => void {
  window.addEventListener('hashchange', onChange);
  return () => window.removeEventListener('hashchange', onChange);
}

/** Reloading leaves nothing of this moderator's in the page. */
async function signOut(): Promise<void> {
  await call('DELETE', `${API}/session`);
  window.location.reload();
}

/** Every screen stays mounted, so a draft survives a look at another. */
export function Desk({ name }: { name: string }): ReactNode {
  const hash = useSyncExternalStore(watchHash, () => window.location.hash);
  const current = SCREENS.find((screen) => screen.hash === hash) ?? SCREENS[0];
  return (
    <div className="desk">
      <header>
        <strong className="brand">{APP_NAME} 운영 콘솔</strong>
        <nav aria-label="메뉴">
          {SCREENS.map((screen) => (
            <a
              key={screen.hash}
              href={screen.hash}
              aria-current={screen === current && 'page'}
              onClick={() => window.scrollTo(0, 0)}>
              {screen.title}
            </a>
          ))}
        </nav>
        <div className="account row spread">
          <small>{name}</small>
          <ActionButton run={signOut} done="로그아웃했어요.">
            로그아웃
          </ActionButton>
        </div>
      </header>
      <main className="stack">
        <h1>{current.title}</h1>
        {SCREENS.map((screen) => (
          <Activity key={screen.hash} mode={screen === current ? 'visible' : 'hidden'}>
            <screen.Body />
          </Activity>
        ))}
      </main>
    </div>
  );
}
