import { Portal, PortalProvider } from '@gorhom/portal';
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { create } from 'zustand';
import { useEscapeKey } from '@/src/device/keys';
import { lowerKeyboard } from './keyboard';

// The open layers, oldest first. Screen readers are given only the last.
const useLayers = create(() => ({ ids: [] }));

export function LayerHost({ children }) {
  const covered = useLayers(({ ids }) => ids.length > 0);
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
  const id = useId();
  const onTop = useLayers(({ ids }) => ids.at(-1) === id || !ids.includes(id));
  useEscapeKey(onClose);
  useEffect(() => {
    // A keyboard left up by what lies beneath would cover this layer.
    lowerKeyboard();
    useLayers.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useLayers.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);

  return (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <View
            role="dialog"
            aria-label={label}
            aria-modal={onTop}
            aria-hidden={!onTop}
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
