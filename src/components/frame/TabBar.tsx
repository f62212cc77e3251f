import { memo, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { DOCK } from '@/hooks/useDockHeight';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../Icon';
import { Text } from '../text/Text';

const TABS = [
  { route: 'index', name: 'tabs.dial', icon: 'time' },
  { route: 'history', name: 'tabs.history', icon: 'list' },
  { route: 'plan', name: 'tabs.plan', icon: 'calendar' },
  { route: 'statistics', name: 'tabs.statistics', icon: 'stats-chart' },
] as const;

/** React Native gives "tab" no trait on iOS, so VoiceOver would not say that it can be pressed. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface TabProps {
  readonly tab: (typeof TABS)[number];
  readonly isCurrent: boolean;
  readonly onChoose: (route: string) => void;
}

const Tab = memo(function Tab({
  tab: { route, name, icon },
  isCurrent,
  onChoose,
}: TabProps): ReactNode {
  const { tw } = useTheme();
  const label = t(name);
  const color = isCurrent ? 'action' : 'soft';
  return (
    <Touchable
      role={TAB_ROLE}
      aria-label={label}
      aria-selected={isCurrent}
      haptic="tick"
      onPress={() => onChoose(route)}
      style={tw.style(
        'flex-1 items-center justify-center gap-0.5 rounded-control',
        isCurrent && 'bg-action-tint',
      )}
    >
      <Icon name={isCurrent ? icon : `${icon}-outline`} size={22} color={color} />
      <Text variant="tiny" weight={isCurrent ? 'bold' : 'semibold'} color={color} isTight>
        {label}
      </Text>
    </Touchable>
  );
});

interface TabBarProps {
  readonly current: string | undefined;
  readonly onChoose: (route: string) => void;
}

export function TabBar({ current, onChoose }: TabBarProps): ReactNode {
  const { tw } = useTheme();
  return (
    <View
      role="tablist"
      style={[tw`outlined floating flex-row rounded-card p-1`, { height: DOCK.tabBar }]}
    >
      {TABS.map((tab) => (
        <Tab key={tab.route} tab={tab} isCurrent={tab.route === current} onChoose={onChoose} />
      ))}
    </View>
  );
}
