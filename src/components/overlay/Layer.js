import { Portal, PortalProvider } from '@gorhom/portal';
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useEscapeKey } from '@/src/device/keys';

export const LayerHost = ({ children }) => (
  <GestureHandlerRootView>
    <PortalProvider>{children}</PortalProvider>
  </GestureHandlerRootView>
);

export const AboveLayers = ({ children }) => children;

/** Covers the app, and any earlier layer, until it is unmounted. Android's back button asks it to close. */
export function Layer({ label, onClose, children }) {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  useEscapeKey(onClose);

  return (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <View
            role="dialog"
            aria-label={label}
            aria-modal
            onAccessibilityEscape={onClose}
            style={StyleSheet.absoluteFill}
          >
            {children}
          </View>
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
}
