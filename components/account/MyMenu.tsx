import { useMutation } from '@tanstack/react-query';
import { useRouter, type Href } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import type { PaletteName } from '@/constants/palettes';
import { MY, PAGE_TITLES, PROFILE } from '@/constants/strings/account';
import { BLOCKS } from '@/constants/strings/comments';
import { FAQ, NOTICES } from '@/constants/strings/help';
import { BOOKMARKS, LOOKUP } from '@/constants/strings/lookup';
import { signOut } from '@/hooks/accountActions';
import { usePaletteChoice } from '@/hooks/stores/palette';
import { useMember, useSession } from '@/hooks/stores/session';
import { showToast } from '@/hooks/stores/toast';

type Entry = [label: string, icon: IconName, href: Href];

const ON_THIS_DEVICE: Entry[] = [
  [BOOKMARKS.title, 'bookmark-o', '/saved'],
  [LOOKUP.follows, 'star-o', '/follows'],
];

const FOR_MEMBERS: Entry[] = [
  [PROFILE.edit, 'pencil', '/settings/profile'],
  [BLOCKS.title, 'ban', '/settings/blocks'],
  [MY.notifications, 'bell-o', '/settings/notifications'],
];

const FOR_EVERYONE: Entry[] = [
  [NOTICES.title, 'bullhorn', '/help/notices'],
  [FAQ.title, 'question-circle-o', '/help/faq'],
  [PAGE_TITLES.contact, 'envelope-o', '/help/contact'],
  [PAGE_TITLES.terms, 'file-text-o', '/help/terms'],
  [PAGE_TITLES.privacy, 'shield', '/help/privacy'],
];

function Links({ entries }: { entries: Entry[] }): ReactElement {
  const router = useRouter();
  return (
    <Card flush>
      {entries.map(([label, icon, href], index) => (
        <ListRow
          key={label}
          label={label}
          icon={icon}
          divided={index > 0}
          onPress={() => router.navigate(href)}
        />
      ))}
    </Card>
  );
}

function PaletteRow(): ReactElement {
  const { name: chosen, choose } = usePaletteChoice();
  const chips = (Object.keys(MY.palettes) as PaletteName[]).map((name) => (
    <Chip
      key={name}
      quiet
      label={MY.palettes[name]}
      selected={name === chosen}
      onPress={() => choose(name)}
    />
  ));
  return (
    <Card flush>
      <ListRow
        label={MY.palette}
        icon="adjust"
        trailing={
          <View role="radiogroup" aria-label={MY.palette} style={styles.chips}>
            {chips}
          </View>
        }
      />
    </Card>
  );
}

function SignOutRow(): ReactElement {
  const [asking, setAsking] = useState(false);
  const leaving = useMutation({ mutationFn: signOut, onSuccess: () => showToast(MY.signedOut) });
  return (
    <Card flush>
      <ListRow label={MY.signOut} icon="sign-out" onPress={() => setAsking(true)} />
      <ConfirmDialog
        visible={asking}
        title={MY.signOutQuestion}
        confirmLabel={MY.signOut}
        busy={leaving.isPending}
        onConfirm={leaving.mutate}
        onCancel={() => setAsking(false)}
      />
    </Card>
  );
}

export function MyMenu(): ReactElement {
  const member = useMember();
  // Also before onboarding, for someone who chose the wrong account.
  const signedIn = useSession(({ profile }) => profile !== null);
  return (
    <>
      <Links entries={ON_THIS_DEVICE} />
      {member && <Links entries={FOR_MEMBERS} />}
      <PaletteRow />
      <Links entries={FOR_EVERYONE} />
      {signedIn && <SignOutRow />}
    </>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row' } });
