import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Screen';
import { Touchable } from '@/components/ui/Touchable';
import { SIZE, SPACE } from '@/constants/metrics';
import { TABS } from '@/constants/strings/common';
import { themedStyles } from '@/hooks/usePalette';

type TabName = keyof typeof TABS;

const ICONS: Record<TabName, IconName> = {
  index: 'home',
  feed: 'newspaper-o',
  reels: 'play-circle',
  polls: 'bar-chart',
  live: 'futbol-o',
  my: 'user',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <Column role="tablist" testID="tab-bar" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const selected = index === state.index;
          const tone = selected ? 'action' : 'secondary';
          const open = (): void => {
            // A list listens for this to scroll back to its top.
            navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
            if (!selected) navigation.navigate(name);
          };
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={selected}
              onPress={open}
              style={styles.tab}>
              <Icon name={ICONS[name as TabName]} size="large" tone={tone} />
              <AppText variant={selected ? 'tag' : 'small'} tone={tone} maxFontSizeMultiplier={1.3}>
                {TABS[name as TabName]}
              </AppText>
            </Touchable>
          );
        })}
      </Column>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { backgroundColor: palette.card, borderTopWidth: 1, borderTopColor: palette.border },
  tabs: { flexDirection: 'row' },
  tab: {
    flex: 1,
    minHeight: SIZE.mainButton,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingTop: SPACE.xs,
  },
}));
