import { sizes, spacing } from '@trade-service/theme';
import { router } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Sun from 'lucide-react-native/icons/sun';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../ui/icon.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';

const tabs = [
  { name: 'index', path: '/', label: 'Today', icon: Sun },
  { name: 'calendar', path: '/calendar', label: 'Calendar', icon: CalendarDays },
  { name: 'work', path: '/work', label: 'Work', icon: ClipboardList },
  { name: 'money', path: '/money', label: 'Money', icon: Wallet },
  { name: 'clients', path: '/clients', label: 'Clients', icon: Users },
];

export function TabsLayout(): ReactElement {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {tabs.map(({ name, label }) => (
        <Tabs.Screen key={name} name={name} options={{ title: label }} />
      ))}
    </Tabs>
  );
}

function TabBar({ state, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const selectedName = state.routes[state.index]?.name;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map(({ name, path, label, icon }) => {
        const isSelected = name === selectedName;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => router.navigate(path)}
            style={styles.tab}
          >
            <Icon glyph={icon} color={color} size={24} />
            <Text
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={color}
              maxFontSizeMultiplier={1.2}
              numberOfLines={1}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  tab: { flex: 1, alignItems: 'center', gap: 2, minHeight: sizes.touchTarget, paddingVertical: spacing.sm },
}));
