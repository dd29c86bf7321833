import { useShallow } from 'zustand/react/shallow';
import { isCaptain } from '@/domain/roles';
import { Panel } from '@/src/components';
import { useHasKeptEntries } from '@/src/hooks/finance';
import { useFromRuntime } from '@/src/hooks/session';
import { LinkRows } from './Attention';

const has = (table) => (runtime) => runtime.groups(table).some(({ records }) => records.length > 0);

const STEPS = [
  { title: 'Add a vessel', link: '/admin?tab=vessels', isDone: has('vessels') },
  {
    title: 'Add her captain',
    subtitle: 'A captain can add the crew',
    link: '/admin?tab=people',
    isDone: (runtime) => runtime.all('users').some(isCaptain),
  },
  {
    title: 'Set the year’s budgets',
    subtitle: 'If you want them',
    link: '/finance?tab=plan',
    isDone: has('budgets'),
  },
  {
    title: 'Add cash boxes and cards',
    subtitle: 'If you want balances',
    link: '/finance?tab=cash',
    isDone: has('moneyAccounts'),
  },
  { title: 'Log the first expense', link: '/finance?tab=transactions', isDone: has('expenses') },
];

/** For a fleet that has logged nothing yet. */
export function NextSteps() {
  const done = useFromRuntime(useShallow((runtime) => STEPS.map(({ isDone }) => isDone(runtime))));
  const items = STEPS.map(({ isDone, ...step }, index) => ({
    ...step,
    icon: done[index] ? 'checkmark-circle' : 'ellipse-outline',
    ...(done[index] && { iconTone: 'good', subtitle: 'Done' }),
  }));
  return (
    useHasKeptEntries() &&
    !done.at(-1) && (
      <Panel title="Next steps">
        <LinkRows items={items} />
      </Panel>
    )
  );
}
