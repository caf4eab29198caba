import { fetchPlan, reportPlan } from '../api/billing.js';

const PRODUCTS = [
  { tier: 'plus', prices: { monthly: '$1.99', yearly: '$14.99' } },
  { tier: 'ai_pro', prices: { monthly: '$3.99', yearly: '$29.99' } },
  { tier: 'family_plus', prices: { monthly: '$4.99', yearly: '$39.99' } },
  { tier: 'family_ai_pro', prices: { monthly: '$7.99', yearly: '$59.99' } },
];

/** The local store: fixed prices, nothing charged, and the server as the record of what was chosen. */
export const Billing = {
  getProducts: async () => PRODUCTS,
  /** Resolves to `{ profile, deviceLimitReached }`. The tier 'free', with no period, ends a plan. */
  purchase: (tier, period = null) => reportPlan(tier, period),
  /** Both resolve to `{ tier, period, grantsEnabled }`. */
  restore: fetchPlan,
  currentEntitlement: fetchPlan,
};
