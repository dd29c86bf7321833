import { Fragment } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Count, Icon, Text, Touchable, Wordmark } from '@/src/components';
import { useUser } from '@/src/hooks/records';
import { TOUCH, colours, radius, space } from '@/src/theme';
import { HEADER_HEIGHT } from './Header';
import { itemFor, titleOf, useCountOf, useMenu, usePhoneMenu } from './routing';

const MORE = { name: 'more', title: 'More', icon: 'ellipsis-horizontal' };

function MenuItem({ route, selected, onOpen, tab }) {
  const title = titleOf(route, useUser());
  const count = useCountOf(route);
  const tone = selected ? 'accent' : 'secondary';
  const sidebarVariant = selected ? 'strong' : 'body';
  return (
    <Touchable
      label={count ? `${title}, ${count} unread` : title}
      aria-current={selected ? 'page' : undefined}
      accessibilityState={{ selected }}
      onPress={() => onOpen(route.name)}
      style={tab ? styles.tab : [styles.item, selected && styles.selected]}
    >
      <Icon name={selected && tab ? route.icon : `${route.icon}-outline`} size={tab ? 22 : 18} tone={tone} />
      <Text
        variant={tab ? 'tag' : sidebarVariant}
        tone={tone}
        lines={1}
        grow={!tab}
        maxFontSizeMultiplier={1.2}
      >
        {title}
      </Text>
      <Count count={count} style={tab && styles.tabCount} />
    </Touchable>
  );
}

export function TabBar({ current, onOpen }) {
  const { tabs, more } = usePhoneMenu();
  const selected = itemFor(tabs, current) ?? MORE;
  return (
    <SafeAreaView edges={['bottom', 'left', 'right']} role="navigation" style={styles.tabBar}>
      {(more.length ? [...tabs, MORE] : tabs).map((route) => (
        <MenuItem key={route.name} tab route={route} selected={route === selected} onOpen={onOpen} />
      ))}
    </SafeAreaView>
  );
}

/** The open screen's pages, listed under it. */
function Pages({ route: { name, usePages }, params, onOpen }) {
  const pages = usePages(params);
  if (pages.length === 0) return null;
  return (
    <View role="tablist" aria-orientation="vertical" style={styles.pages}>
      {pages.map(({ label, selected, ...page }) => (
        <Touchable
          key={label}
          role="tab"
          aria-selected={selected}
          onPress={() => onOpen(name, page.params)}
          style={[styles.page, selected && styles.selectedPage]}
        >
          <Text variant={selected ? 'strong' : 'body'} tone={selected ? 'text' : 'secondary'} lines={1}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

export function Sidebar({ current, params = {}, onOpen }) {
  const items = useMenu();
  const selected = itemFor(items, current);
  const draw = (route) => (
    <Fragment key={route.name}>
      <MenuItem route={route} selected={route === selected} onOpen={onOpen} />
      {route.name === current && route.usePages && <Pages route={route} params={params} onOpen={onOpen} />}
    </Fragment>
  );
  return (
    <SafeAreaView edges={['top', 'bottom', 'left']} role="navigation" style={styles.sidebar}>
      <View style={styles.brand}>
        <Wordmark />
      </View>
      <ScrollView contentContainerStyle={styles.items}>
        {items.filter((route) => !route.atFoot).map(draw)}
      </ScrollView>
      <View style={styles.items}>{items.filter((route) => route.atFoot).map(draw)}</View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  tabBar: {
    flexDirection: 'row',
    backgroundColor: colours.panel,
    borderTopWidth: 1,
    borderTopColor: colours.line,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 56,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  tabCount: { position: 'absolute', top: 6, left: '54%' },
  sidebar: {
    width: 216,
    backgroundColor: colours.panel,
    borderRightWidth: 1,
    borderRightColor: colours.line,
  },
  brand: { height: HEADER_HEIGHT, justifyContent: 'center', paddingHorizontal: space.xl },
  items: { padding: space.md },
  item: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  selected: { backgroundColor: colours.selected },
  pages: { marginLeft: 20, marginVertical: space.xs },
  // Lower than a thumb needs, so that all of Finance's pages and the menu fit a laptop's screen.
  page: {
    minHeight: 28,
    justifyContent: 'center',
    paddingLeft: 18,
    borderLeftWidth: 2,
    borderLeftColor: colours.line,
  },
  selectedPage: { borderLeftColor: colours.accent },
});
