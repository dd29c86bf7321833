import { Portal, PortalProvider } from '@gorhom/portal';
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useBackButton } from '@/src/device/backButton';
import { lowerKeyboard } from './keyboard';
import { useAnyLayer, useCovered } from './stack';

export function LayerHost({ children }) {
  const covered = useAnyLayer();
  return (
    <GestureHandlerRootView>
      <PortalProvider>
        <View aria-hidden={covered} collapsable={false} style={StyleSheet.absoluteFill}>
          {children}
        </View>
      </PortalProvider>
    </GestureHandlerRootView>
  );
}

export const AboveLayers = ({ children }) => children;

/** Covers the app, and any earlier layer, until it is unmounted. Android's back button asks it to close. */
export function Layer({ label, onClose, children }) {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const covered = useCovered();
  useBackButton(onClose);
  // A keyboard left up by what lies beneath would cover this layer.
  useEffect(() => lowerKeyboard(), []);

  return (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <View
            role="dialog"
            aria-label={label}
            aria-modal={!covered}
            aria-hidden={covered}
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
