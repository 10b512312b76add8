import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ListRow } from '@/components/ui/ListRow';
import { TextField } from '@/components/ui/TextField';
import { DELETION } from '@/constants/strings/account';
import { deleteAccount } from '@/hooks/accountActions';
import type { Member } from '@/hooks/stores/session';
import { showToast } from '@/hooks/stores/toast';
import { failureCode, failureText } from '@/lib/api/client';

function Question({ member, onCancel }: { member: Member; onCancel: () => void }): ReactElement {
  const router = useRouter();
  const [typed, setTyped] = useState('');
  const deletion = useMutation({
    mutationFn: deleteAccount,
    onSuccess({ unlinkByHand }) {
      showToast(unlinkByHand ? DELETION.unlinkByHand(member.provider) : DELETION.done);
      router.dismissTo('/my');
    },
  });
  const { error } = deletion;
  return (
    <ConfirmDialog
      visible
      destructive
      title={DELETION.question}
      message={DELETION.warning}
      confirmLabel={DELETION.confirm}
      confirmDisabled={typed.normalize('NFC').trim() !== member.nickname}
      busy={deletion.isPending}
      onConfirm={deletion.mutate}
      onCancel={onCancel}>
      <TextField
        label={DELETION.typeNickname(member.nickname)}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        onChangeText={setTyped}
        error={
          error && (failureCode(error) === 'offline' ? DELETION.unconfirmed : failureText(error))
        }
      />
    </ConfirmDialog>
  );
}

export function DeleteAccount({ member }: { member: Member }): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <Card flush>
      <ListRow
        label={DELETION.action}
        icon="trash-o"
        tone="danger"
        onPress={() => setAsking(true)}
      />
      {asking && <Question member={member} onCancel={() => setAsking(false)} />}
    </Card>
  );
}
