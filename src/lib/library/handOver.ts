/** Moving one store's records into another. Both are safe to repeat, as the server knows a change that comes twice. */
import type { Edit } from '../device/rowStorage';
import { rulesOf } from './kinds';
import type { Replica } from './replica';
import type { Change } from './schema';
import type { UserStore } from './userStore';
import { mergeValues } from './values';

/** The edits that give an account what the guest has, and those that then take it from the guest. */
export function fromGuest(guest: UserStore, account: UserStore): { given: Edit[]; taken: Edit[] } {
  const given: Edit[] = [];
  const taken: Edit[] = [];
  for (const from of guest.replicas()) {
    const to = account.replica(from.kind);
    const { deviceOnly, isSetting } = rulesOf(from.kind) ?? {};
    for (const [id, { stored }] of from.current) {
      const change = from.waiting.of(id).at(-1);
      const adopted = change && adopt(change, to);
      if (adopted) given.push(to.waiting.put(adopted));
      if (!deviceOnly) continue;
      const own = to.current.get(id)?.stored ?? null;
      const [earlier, later] = isSetting ? [stored, own] : [own, stored];
      given.push(to.putLocal(id, mergeValues(to.kind, earlier, later) ?? later ?? earlier));
      taken.push(from.putLocal(id, null));
    }
    // A guest can only have removed what a guest added, so removals are dropped: they say nothing about the account.
    for (const change of from.waiting.rows.values()) taken.push(from.waiting.remove(change));
  }
  return { given, taken };
}

/** The server judges the change in the end. It is also judged here, so that the right value shows at once. */
function adopt(change: Change, to: Replica): Change | undefined {
  const { kind, id, value } = change;
  const own = to.current.get(id)?.stored ?? null;
  const isSetting = rulesOf(kind)?.isSetting;
  const merged = isSetting ? mergeValues(kind, value, own) : mergeValues(kind, own, value);
  if (isSetting && own && !merged) return undefined;
  const unsent = to.waiting.of(id).at(-1);
  return {
    ...change,
    value: merged ?? value,
    madeAt: merged && unsent ? Math.max(change.madeAt, unsent.madeAt + 1) : change.madeAt,
    onlyIf: isSetting ? 'absent' : undefined,
  };
}

/** The edits that give an account all that it had under an id which the server has lost. */
export function fromFormerAccount(former: UserStore, account: UserStore): Edit[] {
  return former.replicas().flatMap((from) => {
    const to = account.replica(from.kind);
    if (!rulesOf(from.kind)?.deviceOnly) {
      return [...from.copies(), ...from.waiting.rows.values()].map((change) => to.waiting.put(change));
    }
    return [...from.current].flatMap(([id, { stored }]) => (to.current.has(id) ? [] : [to.putLocal(id, stored)]));
  });
}
