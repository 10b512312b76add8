import { createContext, type ReactNode, useEffect, useState } from 'react';

const SHOWN_MS = 5000;

interface Announcement {
  text: string;
  failed?: boolean;
}

export const AnnounceContext = createContext<(announcement: Announcement) => void>(() => {});

/** Says how an action went, even once its row has left the list. A failure stays until closed. */
export function Announcements({ children }: { children: ReactNode }): ReactNode {
  const [shown, setShown] = useState<Announcement | null>(null);

  useEffect(() => {
    if (!shown || shown.failed) return;
    const timer = setTimeout(() => setShown(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  return (
    <AnnounceContext value={setShown}>
      {children}
      <div role="status">{shown && !shown.failed && <p className="toast">{shown.text}</p>}</div>
      {shown?.failed && (
        <div className="toast failed">
          <p role="alert">{shown.text}</p>
          <button type="button" onClick={() => setShown(null)}>
            닫기
          </button>
        </div>
      )}
    </AnnounceContext>
  );
}
