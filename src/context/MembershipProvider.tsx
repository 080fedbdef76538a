import {
  createContext,
  useEffect,
  useMemo,
  useReducer,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
} from 'react';
import { onForeground } from '../lib/adapters/foreground';
import { openStoreFront } from '../lib/adapters/storeFront';
import { Allowance } from '../lib/membership/allowance';
import { cachedUntil, holdsOnDevice, type Entitlement } from '../lib/membership/entitlement';
import { Purchases } from '../lib/membership/purchases';
import { useAccountModel } from './AccountProvider';
import { useApi } from './ApiProvider';
import { useCache } from './CacheProvider';
import { useRequired } from './required';
import { useOnline } from './ConnectivityProvider';

export interface Membership {
  isVip: boolean;
  /** The server's last word. A guest has none. */
  entitlement?: Entitlement;
  /** Asks the server again, as when it has refused what a member may have. */
  refresh(): Promise<void>;
}

interface Billing {
  purchases: Purchases;
  allowance: Allowance;
}

/** What the user reached for, which the sheet names first. */
export type UpgradeReason = 'score' | 'playAlong' | 'print';

const MembershipContext = createContext<Membership | undefined>(undefined);
const BillingContext = createContext<Billing | undefined>(undefined);
const SheetContext = createContext<{ open(reason?: UpgradeReason): void; close(): void } | undefined>(undefined);
const ShownSheetContext = createContext<{ reason?: UpgradeReason } | null | undefined>(undefined);

/** Checks the entitlement at launch, on coming back online or to the app, and when the cached one runs out. */
function useCheckedMembership({ purchases, allowance }: Billing): Membership {
  const { subscribe, getState, refresh } = useAccountModel();
  const { clock } = useApi();
  const online = useOnline();
  const login = useSyncExternalStore(subscribe, () => getState().login);
  const isVip = useSyncExternalStore(
    subscribe,
    () => !!login && holdsOnDevice(login.entitlement, login.checkedAt, clock.now()),
  );
  const [checks, check] = useReducer((count: number) => count + 1, 0);

  // Also true when the device's clock has just been changed, which only the server can tell.
  const isUnconfirmed = !isVip && !!login && login.entitlement.status !== 'expired';

  useEffect(() => {
    if (online) void refresh();
  }, [online, checks, isUnconfirmed, refresh]);

  useEffect(() => {
    if (online) void purchases.retryUnfinished();
  }, [online, checks, login?.token, purchases]);

  useEffect(() => {
    if (!isVip) void allowance.refresh();
  }, [online, checks, login?.token, isVip, allowance]);

  useEffect(() => onForeground(check), []);

  useEffect(() => {
    if (!login || !isVip) return;
    const timer = setTimeout(check, cachedUntil(login.entitlement, login.checkedAt) - clock.now());
    return () => clearTimeout(timer);
  }, [login, isVip, checks, clock]);

  return useMemo(() => ({ isVip, entitlement: login?.entitlement, refresh }), [isVip, login, refresh]);
}

export function MembershipProvider({ children }: PropsWithChildren) {
  const api = useApi();
  const account = useAccountModel();
  const { values } = useCache();
  const [billing] = useState(() => ({
    purchases: new Purchases(api, account, openStoreFront()),
    allowance: new Allowance(api, account, values),
  }));
  useEffect(() => billing.purchases.start(), [billing]);
  useEffect(() => billing.allowance.start(), [billing]);
  const membership = useCheckedMembership(billing);
  const [shown, setShown] = useState<{ reason?: UpgradeReason } | null>(null);
  const sheet = useMemo(
    () => ({ open: (reason?: UpgradeReason) => setShown({ reason }), close: () => setShown(null) }),
    [],
  );
  return (
    <MembershipContext value={membership}>
      <BillingContext value={billing}>
        <SheetContext value={sheet}>
          <ShownSheetContext value={shown}>{children}</ShownSheetContext>
        </SheetContext>
      </BillingContext>
    </MembershipContext>
  );
}

export const useMembership = () => useRequired(MembershipContext);
export const useBilling = () => useRequired(BillingContext);
export const useUpgradeSheet = () => useRequired(SheetContext);
/** Null while the sheet is closed. */
export const useShownUpgradeSheet = () => useRequired(ShownSheetContext);
