import { useMemo } from 'react';
import { useConcerns } from '@/app/compliance/useConcerns';
import { isClosed } from '@/domain/closing/months';
import { toReview } from '@/domain/closing/review';
import { addMonths, DAY, formatAge, formatMonth, monthOf } from '@/domain/dates';
import { countOf } from '@/domain/describe';
import { isLive } from '@/domain/finance/entries';
import { describeTally } from '@/domain/finance/totals';
import { isCritical, isUnresolved } from '@/domain/vessel/alerts';
import { Column, Icon, ListRow, Panel, Text } from '@/src/components';
import { useNow, useToday } from '@/src/hooks/clock';
import { useDebts, useEntryGroups } from '@/src/hooks/finance';
import { useOpenLink } from '@/src/hooks/navigation';
import { useNameOf, useOrganisation } from '@/src/hooks/records';
import { useVesselRecords, useVesselScope } from '@/src/hooks/vessels';

const QUIET_AFTER = 3 * DAY;

// An item is a ListRow's props with its `link`, and the `vesselId` to choose first if it is about only one.

function useMoneyItems(vessels) {
  const { overdue, complete } = useDebts();
  const { closed } = useOrganisation();
  const groups = useEntryGroups();
  const lastMonth = addMonths(monthOf(useToday()), -1);
  return useMemo(() => {
    const open = groups.filter((group) => !isClosed(group.month, closed?.[group.vesselId]));
    const unclosed = vessels.filter(({ id }) =>
      open.some(
        ({ vesselId, month, records }) => vesselId === id && month <= lastMonth && records.some(isLive),
      ),
    );
    function reviewItem(month) {
      const reviews = toReview(
        groups.filter((group) => group.month === month),
        closed,
      );
      // A close leaves unapproved what is owed to whoever made it.
      const { length } = reviews.filter(
        ({ entry, concerns }) => !entry.approvedBy && (concerns.length > 0 || entry.closedIn),
      );
      return (
        length > 0 && {
          icon: 'eye-outline',
          title: `${countOf(length, 'entry', 'entries')} to review`,
          subtitle: `Worth a look in ${formatMonth(month, 'MMMM')}`,
          link: `/finance?tab=review&month=${month}`,
        }
      );
    }
    const items = [
      overdue.count > 0 && {
        icon: 'wallet-outline',
        iconTone: 'danger',
        title: `${countOf(overdue.count, 'bill')} overdue`,
        subtitle: describeTally(overdue),
        link: '/finance?tab=to-pay&overdue=only',
      },
      ...[lastMonth, addMonths(lastMonth, 1)].map(reviewItem),
      unclosed.length > 0 && {
        icon: 'lock-open-outline',
        title: `${formatMonth(lastMonth)} to close`,
        subtitle: `For ${unclosed.map(({ name }) => name).join(', ')}`,
        link: `/finance?tab=close&month=${lastMonth}`,
      },
    ];
    return { items, complete };
  }, [groups, closed, vessels, lastMonth, overdue, complete]);
}

function useCrewItems() {
  const { groups, complete } = useConcerns();
  const itemFor = (label, icon, iconTone, titleFor) => {
    const { rows } = groups.flat().find((concern) => concern.label === label);
    const subtitle = [...new Set(rows.map(({ title }) => title))].slice(0, 6).join(', ');
    return rows.length > 0 && { icon, iconTone, title: titleFor(rows.length), subtitle, link: '/compliance' };
  };
  const items = [
    itemFor('Expired', 'ribbon-outline', 'danger', (count) => `${countOf(count, 'expired certificate')}`),
    itemFor(
      'To approve',
      'time-outline',
      undefined,
      (count) => `${countOf(count, 'month')} of hours to approve`,
    ),
  ];
  return { items, complete };
}

/** Opens a row's link with its vessel, or with all of them. */
export function LinkRows({ items }) {
  const openLink = useOpenLink();
  const { select, vessels } = useVesselScope();
  function open(link, vesselId = 'all') {
    if (vessels.length > 0) select(vesselId);
    openLink(link);
  }
  return (
    <Column gap="none">
      {items.map(({ link, vesselId, ...row }) => (
        <ListRow
          key={`${row.title} ${link}`}
          {...row}
          trailing={<Icon name="chevron-forward" size={16} />}
          onPress={() => open(link, vesselId)}
        />
      ))}
    </Column>
  );
}

/** What a manager has to see to, across the `vessels` in service. */
export function Attention({ vessels }) {
  const now = useNow();
  const nameOf = useNameOf();
  const critical = useVesselRecords('alerts').filter((alert) => isCritical(alert) && isUnresolved(alert));
  const [money, crew] = [useMoneyItems(vessels), useCrewItems()];
  const items = [
    critical.length > 0 && {
      icon: 'warning-outline',
      iconTone: 'danger',
      title: `${countOf(critical.length, 'critical alert')} open`,
      subtitle: critical.map(({ vesselId, text }) => `${nameOf('vessels', vesselId)}: ${text}`).join(' · '),
      link: '/compliance?tab=alerts',
    },
    ...money.items,
    ...crew.items,
    ...vessels
      .filter(({ lastHeardAt, status }) => now - lastHeardAt > QUIET_AFTER && status !== 'laid_up')
      .map(({ id, name, lastHeardAt }) => ({
        icon: 'cloud-offline-outline',
        iconTone: 'caution',
        title: `Gone quiet: ${name}`,
        subtitle: `Last heard ${formatAge(lastHeardAt, now)}`,
        link: '/home',
        vesselId: id,
      })),
  ]
    .filter(Boolean)
    .sort((a, b) => (b.iconTone === 'danger') - (a.iconTone === 'danger'));
  const complete = money.complete && crew.complete;
  return (
    <Panel title="Needs attention">
      <LinkRows items={items} />
      {(items.length === 0 || !complete) && (
        <Text tone="muted">
          {complete ? 'Nothing needs you now.' : 'Still receiving, so there may be more.'}
        </Text>
      )}
    </Panel>
  );
}
