import { type MenuComponentRef, MenuView } from '@react-native-menu/menu';
import { useRef } from 'react';
import { Platform, View } from 'react-native';

import type { MenuProps } from '@/services/services';

// VoiceOver activates the menu by tapping it. TalkBack sends an accessibility action instead.
const ACCESSIBILITY_ACTIONS = Platform.OS === 'android' ? [{ name: 'activate' }] : [];

export function DeviceMenu({ title, accessibilityLabel, options, children }: MenuProps) {
  const menuRef = useRef<MenuComponentRef>(null);

  return (
    <View
      accessible
      role="button"
      aria-label={accessibilityLabel}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => menuRef.current?.show()}
    >
      <View importantForAccessibility="no-hide-descendants">
        <MenuView
          ref={menuRef}
          title={title}
          isAnchoredToRight
          actions={options.map(({ label, isSelected }, index) => ({
            id: String(index),
            title: label,
            state: isSelected ? 'on' : 'off',
          }))}
          onPressAction={({ nativeEvent }) => options[Number(nativeEvent.event)]?.onSelect()}
        >
          {children}
        </MenuView>
      </View>
    </View>
  );
}
