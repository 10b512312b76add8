import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { PROFILE } from '@/constants/strings/account';
import { COMMON } from '@/constants/strings/common';
import type { TeamId } from '@/contract/teams';
import { saveProfile } from '@/hooks/accountActions';
import { draftAt, keepDraft } from '@/hooks/stores/drafts';
import { useSession } from '@/hooks/stores/session';
import { useNicknameCheck } from '@/hooks/useNicknameCheck';
import { failureCode, failureText } from '@/lib/api/client';
import { TeamPicker } from './TeamPicker';

interface Props {
  submitLabel: string;
  onSaved?: () => void;
}

/**
 * The nickname and the team, at onboarding and afterwards. It sends only what was changed here, since
 * another device may have changed the rest. A first nickname is kept as a draft until it is saved.
 */
export function ProfileForm({ submitLabel, onSaved }: Props): ReactElement {
  const profile = useSession((session) => session.profile);
  const current = profile?.nickname ?? null;
  const draftKey = `nickname:${profile?.userId}`;
  const [firstText, setFirstText] = useState(() => current ?? draftAt(draftKey));
  const [typed, setTyped] = useState<string>();
  const [picked, setPicked] = useState<TeamId | null>();
  if (typed === undefined && current !== null && current !== firstText) setFirstText(current);

  const nickname = (typed ?? firstText).trim();
  const teamId = picked === undefined ? (profile?.teamId ?? null) : picked;
  const renamed = nickname !== current;
  const check = useNicknameCheck(nickname, current);
  const save = useMutation({
    mutationFn: () => saveProfile({ nickname: renamed ? nickname : undefined, teamId: picked }),
    onSuccess() {
      keepDraft(draftKey, '');
      onSaved?.();
    },
    onError: () => renamed && check.recheck(),
  });

  // A nickname that was taken in the meantime is shown beside its field, by the new check.
  const failure = save.error && failureCode(save.error) !== 'nickname_taken' && save.error;
  return (
    <>
      <TextField
        key={firstText}
        label={PROFILE.nickname}
        defaultValue={firstText}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="done"
        onChangeText={(text) => {
          setTyped(text);
          if (current === null) keepDraft(draftKey, text);
        }}
        error={check.error}
        hint={renamed && check.available ? PROFILE.nicknameFree : PROFILE.nicknameHint}
      />
      {check.failed && (
        <Button label={COMMON.retry} kind="secondary" compact onPress={check.recheck} />
      )}
      <TeamPicker value={teamId} onChange={setPicked} />
      {failure && (
        <AppText role="alert" variant="caption" tone="danger">
          {failureText(failure)}
        </AppText>
      )}
      <Button
        label={submitLabel}
        // Saving checks the nickname too, so a check that failed does not stand in its way.
        disabled={!(check.available || check.failed) || (!renamed && teamId === profile?.teamId)}
        busy={save.isPending}
        onPress={() => save.mutate()}
      />
    </>
  );
}
