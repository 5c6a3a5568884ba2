import { FREE_ENTITLEMENT } from '../../domain/pro/entitlement.js';
import { writeSettings } from '../../storage/settingsRepository.js';
import { selectIsPurchaseRunning } from '../selectors/proSelectors.js';

export function createProSlice({ billing, clock, database, getState, setState, publishState }) {
  async function applyStoreAnswer({ isPro, transactionId }) {
    const previous = getState().entitlement;
    const hasEverBeenPro = isPro || previous.hasEverBeenPro;
    const entitlement = { isPro, hasEverBeenPro, transactionId, verifiedAtMs: clock.getNowMs() };
    // The app store holds the purchase, so it applies at once, even if the local copy is not written.
    await Promise.allSettled([
      publishState({ entitlement }),
      writeSettings(database, { entitlement }),
    ]);
    if (isPro && !previous.isPro) {
      setState({ purchaseStatus: 'idle' });
      // Not awaited: the history download takes minutes.
      getState().refreshMarketData();
    }
  }

  async function refreshEntitlement() {
    const wasPro = getState().entitlement.isPro;
    const answer = await billing.getEntitlement();
    // A purchase that completed during the query is newer than the query's answer.
    if (getState().entitlement.isPro === wasPro) await applyStoreAnswer(answer);
  }

  async function requestPurchase() {
    const { status, transactionId } = await billing.buyPro();
    if (status !== 'purchased') return status;
    await applyStoreAnswer({ isPro: true, transactionId });
    return 'idle';
  }

  async function requestRestore() {
    const answer = await billing.restorePurchases();
    await applyStoreAnswer(answer);
    return answer.isPro ? 'idle' : 'nothingToRestore';
  }

  async function runStoreRequest(sendRequest, { runningStatus, failedStatus }) {
    if (selectIsPurchaseRunning(getState())) return;
    setState({ purchaseStatus: runningStatus });
    try {
      setState({ purchaseStatus: await sendRequest() });
    } catch {
      setState({ purchaseStatus: failedStatus });
    }
  }

  async function loadProPrice() {
    setState({ proPrice: { status: 'loading' } });
    try {
      setState({ proPrice: { status: 'ready', text: await billing.getPrice() } });
    } catch {
      setState({ proPrice: { status: 'unavailable' } });
    }
  }

  function openProSheet() {
    const state = getState();
    const isUnresolved = selectIsPurchaseRunning(state) || state.purchaseStatus === 'pending';
    setState({
      isProSheetOpen: true,
      purchaseStatus: isUnresolved ? state.purchaseStatus : 'idle',
    });
    return loadProPrice();
  }

  return {
    entitlement: FREE_ENTITLEMENT,
    isProSheetOpen: false,
    proPrice: { status: 'loading' },
    /**
     * @type {'idle' | 'buying' | 'pending' | 'cancelled' | 'refused' | 'failed'
     *   | 'restoring' | 'nothingToRestore' | 'restoreFailed'}
     */
    purchaseStatus: 'idle',
    loadProPrice,
    openProSheet,
    closeProSheet: () => setState({ isProSheetOpen: false }),
    buyPro: () =>
      runStoreRequest(requestPurchase, { runningStatus: 'buying', failedStatus: 'failed' }),
    restorePro: () =>
      runStoreRequest(requestRestore, {
        runningStatus: 'restoring',
        failedStatus: 'restoreFailed',
      }),
    /** Never rejects: without a successful store answer, the stored entitlement stands. */
    refreshEntitlement: () => Promise.allSettled([refreshEntitlement()]),
    /** Follows purchases and refunds that complete later. Returns the unsubscribe function. */
    watchEntitlement: () => billing.addEntitlementListener(getState().refreshEntitlement),
  };
}
