import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { PROFILE } from '@/constants/strings/account';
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

/** The nickname and the team, at onboarding and afterwards. An unsaved nickname is kept as a draft. */
export function ProfileForm({ submitLabel, onSaved }: Props): ReactElement {
  const profile = useSession((session) => session.profile);
  const current = profile?.nickname ?? null;
  const draftKey = `nickname:${profile?.userId}`;
  const [firstText] = useState(() => draftAt(draftKey) || (current ?? ''));
  const [nickname, setNickname] = useState(firstText.trim());
  const [teamId, setTeamId] = useState(profile?.teamId ?? null);
  const check = useNicknameCheck(nickname, current);
  const save = useMutation({
    mutationFn: () => saveProfile({ nickname, teamId }),
    onSuccess() {
      keepDraft(draftKey, '');
      onSaved?.();
    },
    onError: check.recheck,
  });

  const renamed = nickname !== current;
  // A nickname that was taken in the meantime is shown beside its field, by the new check.
  const failure = save.error && failureCode(save.error) !== 'nickname_taken' && save.error;
  return (
    <>
      <TextField
        label={PROFILE.nickname}
        defaultValue={firstText}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="done"
        onChangeText={(text) => {
          setNickname(text.trim());
          keepDraft(draftKey, text);
        }}
        error={check.error}
        hint={renamed && check.available ? PROFILE.nicknameFree : PROFILE.nicknameHint}
      />
      <TeamPicker value={teamId} onChange={setTeamId} />
      {failure && (
        <AppText role="alert" variant="caption" tone="danger">
          {failureText(failure)}
        </AppText>
      )}
      <Button
        label={submitLabel}
        disabled={!check.available || (!renamed && teamId === profile?.teamId)}
        busy={save.isPending}
        onPress={() => save.mutate()}
      />
    </>
  );
}
