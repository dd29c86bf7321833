// One script for them all, since the bundler would put what they share into the first screen's.
export { CashBookScreen } from './cash/CashBookScreen';
export { CharterScreen } from './charters/CharterScreen';
export { FinanceScreen } from './FinanceScreen';
export { ReconcileScreen } from './reconcile/ReconcileScreen';
