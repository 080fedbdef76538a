import type { Account } from '../account/account';
import type { ApiClient, ApiError } from '../api/client';
import { Observable } from '../observable';
import { membershipCalls } from './calls';
import type { Plan, StoreName } from './entitlement';
import type { Prices, Receipt, StoreEvent, StoreFront } from './storeFront';

export type Notice =
  'pending' | 'failed' | 'unverified' | 'rejected' | 'inUse' | 'restored' | 'nothingToRestore' | 'storeUnreachable';

export interface PurchasesState {
  /** `closed`: the server is not set up for this device's store, so nothing that is bought there would unlock. */
  offer: Prices | 'loading' | 'closed' | 'unreachable';
  busy: boolean;
  notice?: Notice;
}

const NOTICE_OF_CODE: Record<string, Notice> = {
  purchase_in_use: 'inUse',
  purchase_pending: 'pending',
  bad_receipt: 'rejected',
};

const noticeOf = ({ detail }: ApiError) => NOTICE_OF_CODE[detail?.code ?? ''] ?? 'unverified';

/** Buying and restoring: purchase in the store, verify on our server, and only then finish. */
export class Purchases extends Observable<PurchasesState> {
  protected state: PurchasesState = { offer: 'loading', busy: false };
  readonly storeName: StoreName;
  private readonly calls;
  private running = 0;

  constructor(
    api: ApiClient,
    private readonly account: Account,
    private readonly store: StoreFront,
  ) {
    super();
    this.calls = membershipCalls(api);
    this.storeName = store.name;
  }

  /** Returns a way to stop. */
  start = (): (() => void) => this.store.listen((event) => void this.run(() => this.handle(event)));

  readonly loadOffer = async (): Promise<void> => {
    this.change({ offer: 'loading' });
    this.change({ offer: await this.findOffer() });
  };

  readonly buy = (plan: Plan): Promise<void> => {
    const userId = this.account.getState().login?.user.id;
    if (!userId || this.state.busy) return Promise.resolve();
    this.dismissNotice();
    return this.run(() => this.store.buy(plan, userId).catch(() => this.change({ notice: 'failed' })));
  };

  readonly restore = (): Promise<void> => {
    this.dismissNotice();
    return this.run(() => this.verifyOwned());
  };

  /** A store that cannot be reached keeps its purchases for the next try. */
  readonly retryUnfinished = async (): Promise<void> => {
    if (!this.account.getState().login) return;
    for (const purchase of await this.store.unfinished().catch(() => [])) await this.run(() => this.handle(purchase));
  };

  readonly dismissNotice = (): void => this.change({ notice: undefined });

  private async findOffer(): Promise<PurchasesState['offer']> {
    const stores = await this.calls.stores();
    if ('error' in stores) return 'unreachable';
    if (!stores.data.items.includes(this.store.name)) return 'closed';
    const prices = await this.store.prices().catch(() => ({}));
    return Object.keys(prices).length > 0 ? prices : 'unreachable';
  }

  private async handle(event: StoreEvent): Promise<void> {
    if (event === 'alreadyOwned') return this.verifyOwned();
    this.change({ notice: typeof event === 'string' ? event : await this.verify(event) });
  }

  private async verifyOwned(): Promise<void> {
    const owned = await this.store.owned().catch(() => undefined);
    if (!owned) return this.change({ notice: 'storeUnreachable' });
    const before = this.account.getState().login;
    const notices: (Notice | undefined)[] = [];
    for (const purchase of owned) notices.push(purchase === 'pending' ? purchase : await this.verify(purchase));
    // A membership from the other store, or a gift, comes with the account.
    if (owned.length === 0) await this.account.refresh();
    const { login } = this.account.getState();
    const outcome = login?.entitlement.status === 'expired' ? 'nothingToRestore' : 'restored';
    // Any answer from the server replaces the login.
    this.change({ notice: notices.find(Boolean) ?? (login && login !== before ? outcome : 'storeUnreachable') });
  }

  /** Resolves to what went wrong, if anything did. */
  private async verify(receipt: Receipt): Promise<Notice | undefined> {
    const { login } = this.account.getState();
    if (!login) return;
    const result = await this.calls.verify(login.token, this.store.name, receipt);
    const notice = 'error' in result ? noticeOf(result) : undefined;
    if ('data' in result) await this.account.setEntitlement(result.data);
    // A purchase that another account holds counts as delivered. If finishing fails, the store offers it again.
    if (!notice || notice === 'inUse') await receipt.finish().catch(() => undefined);
    return notice;
  }

  private async run(work: () => Promise<void>): Promise<void> {
    this.change({ busy: ++this.running > 0 });
    await work().finally(() => this.change({ busy: --this.running > 0 }));
  }

  private change(changes: Partial<PurchasesState>): void {
    this.publish({ ...this.state, ...changes });
  }
}
