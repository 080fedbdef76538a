import { useState } from 'react';
import { useAccount } from '../context/AccountProvider';

/** A key that changes each time that a signed-in user leaves. A guest who signs in is the same person, and keeps it. */
export function useUserKey(): string {
  const id = useAccount().user?.id;
  const [last, setLast] = useState({ id, departures: 0 });
  if (last.id !== id) setLast({ id, departures: last.departures + (last.id === undefined ? 0 : 1) });
  return String(last.departures);
}
