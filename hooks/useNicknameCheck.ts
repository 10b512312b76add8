import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { PROFILE } from '@/constants/strings/account';
import { ERRORS } from '@/constants/strings/errors';
import { NICKNAME_LENGTH } from '@/contract/limits';
import { visibleLength } from '@/contract/text';
import { checkNickname } from '@/lib/api/accounts';

const TYPING_PAUSE_MS = 250;

interface NicknameCheck {
  /** The server has passed exactly this text. */
  available: boolean;
  /** The server could not be asked. */
  failed: boolean;
  error: string | null;
  recheck: () => void;
}

/** Judges a nickname as it is typed. `current` is the member's own, which needs no check. */
export function useNicknameCheck(nickname: string, current: string | null): NicknameCheck {
  const [paused, setPaused] = useState(nickname);
  useEffect(() => {
    const pause = setTimeout(() => setPaused(nickname), TYPING_PAUSE_MS);
    return () => clearTimeout(pause);
  }, [nickname]);

  const length = visibleLength(nickname);
  const fits = length >= NICKNAME_LENGTH.min && length <= NICKNAME_LENGTH.max;
  const settled = paused === nickname && nickname !== '' && nickname !== current;
  const { data, error, refetch } = useQuery({
    queryKey: ['nickname', nickname],
    queryFn: ({ signal }) => checkNickname(nickname, signal),
    enabled: settled && fits,
    gcTime: 0,
  });

  function fault(): string | null {
    if (!settled) return null;
    if (!fits) return PROFILE.nicknameLength;
    if (error) return PROFILE.nicknameUnchecked;
    return data?.code ? ERRORS[data.code] : null;
  }
  return {
    available: nickname === current || data?.available === true,
    failed: settled && fits && error !== null,
    error: fault(),
    recheck: () => void refetch(),
  };
}
