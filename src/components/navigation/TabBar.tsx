import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import House from 'lucide-react-native/icons/house';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING, TAB_BAR_HEIGHT } from '@/constants/layout';
import { createStyleHook, useColors } from '@/hooks/useColors';
import { useTabBarInsets } from '@/hooks/useTabBarInsets';
import { translate } from '@/i18n';
import { playSelectionHaptic } from '@/lib/haptics';

const TAB_ICONS = {
  index: House,
  reveal: Sparkles,
  history: CalendarDays,
  settings: Settings,
} satisfies Record<string, LucideIcon>;

/** The bar's height is fixed, as in the system's own tab bars, so its labels barely scale. */
const MAX_LABEL_SCALE = 1.2;
/** iOS has no trait for `tab`, so VoiceOver would announce plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface TabBarProps extends BottomTabBarProps {
  onAddPress: () => void;
}

export function TabBar({ state, navigation, onAddPress }: TabBarProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { bottomOffset } = useTabBarInsets();
  const selectedName = state.routes[state.index]?.name;

  function renderTab(name: keyof typeof TAB_ICONS): ReactElement {
    const isSelected = selectedName === name;
    const color = isSelected ? 'accent' : 'onBackgroundMuted';
    return (
      <View role="tablist" style={styles.slot}>
        <Touchable
          role={TAB_ROLE}
          aria-selected={isSelected}
          style={[styles.tab, isSelected && styles.selectedTab]}
          onPress={() => {
            playSelectionHaptic();
            navigation.navigate(name);
          }}
        >
          <Icon icon={TAB_ICONS[name]} color={color} size={22} />
          <Text variant="footnoteStrong" color={color} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
            {translate(`tabs.${name}`)}
          </Text>
        </Touchable>
      </View>
    );
  }

  const fadeColor = selectedName === 'reveal' ? colors.stageBottom : colors.backgroundBottom;
  return (
    <>
      <LinearGradient
        colors={[`${fadeColor}00`, fadeColor]}
        locations={[0, 0.6]}
        style={[styles.fade, { height: bottomOffset + TAB_BAR_HEIGHT }]}
      />
      <View style={[styles.bar, { bottom: bottomOffset }]}>
        {renderTab('index')}
        {renderTab('reveal')}
        <Touchable aria-label={translate('tabs.addLog')} style={styles.add} onPress={onAddPress}>
          <Icon icon={Plus} color="onAccent" size={28} />
        </Touchable>
        {renderTab('history')}
        {renderTab('settings')}
      </View>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  // Hides the content that scrolls through the gap below the bar.
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
    borderRadius: RADIUS.tabBar,
    borderWidth: 1,
    borderColor: colors.panel,
    backgroundColor: colors.tabBar,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  slot: { flex: 1 },
  tab: {
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.button,
  },
  selectedTab: { backgroundColor: colors.panel },
  add: {
    width: 52,
    height: 52,
    marginHorizontal: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
