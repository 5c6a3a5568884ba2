import { isFeatureUnlocked } from '../../domain/pro/entitlement.js';

export function selectIsUnlocked(state, feature) {
  return isFeatureUnlocked(feature, state.entitlement);
}

export function selectIsPurchaseRunning(state) {
  return state.purchaseStatus === 'buying' || state.purchaseStatus === 'restoring';
}

export function selectIsRuleActive(state, kind) {
  return state.notificationRules[kind].isEnabled && selectIsUnlocked(state, kind);
}
