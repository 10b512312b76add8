import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenBody } from '@/components/ui/Screen';
import { PALETTES } from '@/constants/palettes';
import { NOTIFICATIONS } from '@/constants/strings/device';
import { useMyTeam } from '@/hooks/stores/session';
import { usePalette } from '@/hooks/usePalette';
import { usePushChoices } from '@/hooks/usePush';
import { openSystemSettings } from '@/lib/device/notificationPermission';
import { fireTestMessage } from '@/lib/push/localPush';

const KINDS = ['myTeamNews', 'matchStart'] as const;
/** Android and the web would draw it teal. The web has a name of its own for the switched-on colour. */
const WHITE_THUMB = { thumbColor: PALETTES.light.card, activeThumbColor: PALETTES.light.card };

export function PushChoices(): ReactElement {
  const palette = usePalette();
  const { optIn, permission, saving, choose } = usePushChoices();
  const hasTeam = useMyTeam() !== null;
  const denied = permission === 'denied';
  const switchedOn = KINDS.filter((kind) => permission === 'granted' && optIn[kind]);
  const [testKind] = switchedOn;

  return (
    <ScreenBody>
      <Card flush>
        {KINDS.map((kind, index) => (
          <ListRow
            key={kind}
            divided={index > 0}
            label={NOTIFICATIONS[kind]}
            detail={denied ? NOTIFICATIONS.enableInSettings : NOTIFICATIONS[`${kind}Detail`]}
            trailing={
              <Switch
                aria-label={NOTIFICATIONS[kind]}
                value={switchedOn.includes(kind)}
                disabled={denied || saving}
                trackColor={{ true: palette.action, false: palette.track }}
                {...WHITE_THUMB}
                onValueChange={(wanted) => void choose(kind, wanted)}
              />
            }
          />
        ))}
      </Card>
      <AppText variant="caption" tone="secondary">
        {denied && !openSystemSettings ? NOTIFICATIONS.browserHint : NOTIFICATIONS.whileOpen}
      </AppText>
      {!hasTeam && (
        <AppText variant="caption" tone="hot">
          {NOTIFICATIONS.noTeam}
        </AppText>
      )}
      {denied && openSystemSettings && (
        <Button label={NOTIFICATIONS.openSettings} onPress={openSystemSettings} />
      )}
      {testKind && (
        <Button
          label={NOTIFICATIONS.sendTest}
          kind="secondary"
          disabled={saving}
          onPress={() => fireTestMessage(testKind)}
        />
      )}
    </ScreenBody>
  );
}
