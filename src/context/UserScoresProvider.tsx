import {
  createContext,
  useContext,
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';
import { onForeground } from '../lib/adapters/foreground';
import { newId } from '../lib/adapters/newId';
import { removeSavedPdfs } from '../lib/adapters/pdfOutput';
import { removeSharedFiles } from '../lib/adapters/shareFile';
import { uploadStorage } from '../lib/adapters/uploadStorage';
import { Uploads } from '../lib/userScores/uploads';
import { UserScores } from '../lib/userScores/userScores';
import { useAccount } from './AccountProvider';
import { useApi } from './ApiProvider';
import { useCache } from './CacheProvider';
import { useOnline } from './ConnectivityProvider';
import { useDownloadsModel } from './DownloadsProvider';
import { useRequired } from './required';

const UserScoresContext = createContext<UserScores | undefined>(undefined);
const UploadsContext = createContext<Uploads | undefined>(undefined);

/** What was handed to the Share sheet or a printer may have been a private score. */
const removeExports = () => Promise.all([removeSharedFiles(), removeSavedPdfs()]);

/** The scores of whoever is signed in, and the files that wait to become scores. */
export function UserScoresProvider({ children }: PropsWithChildren) {
  const api = useApi();
  const cache = useCache();
  const downloads = useDownloadsModel();
  const online = useOnline();
  const { user, token, formerUserId: formerId, onDeleted } = useAccount();
  const id = user?.id;
  const scores = useMemo(
    () => (id && token ? new UserScores(api, cache, { id, formerId, token }) : undefined),
    [api, cache, id, formerId, token],
  );
  const [uploads] = useState(
    () => new Uploads({ storage: uploadStorage, newId, onAdded: (scoreId) => void downloads.add(scoreId) }),
  );

  // Before the screen is painted, so that nobody glimpses the last user's.
  useLayoutEffect(() => {
    uploads.setAccount(scores);
    return () => uploads.setAccount(undefined);
  }, [uploads, scores]);
  useEffect(
    () => onDeleted((deletedId) => Promise.all([uploads.erase(deletedId), removeExports()])),
    [onDeleted, uploads],
  );

  useEffect(() => {
    if (!scores) return;
    const erase = (scoreId: string) => Promise.all([downloads.eraseScore(scoreId), removeExports()]);
    const stops = [
      scores.start(),
      scores.events.on('finished', (scoreId) => void downloads.update(scoreId)),
      // What cannot be deleted now is found again with the next list.
      scores.events.on('deleted', (scoreId) => void erase(scoreId).catch(console.warn)),
    ];
    return () => stops.forEach((stop) => stop());
  }, [scores, downloads]);

  useEffect(() => {
    function catchUp() {
      void scores?.refresh();
      uploads.resume();
    }
    catchUp();
    return onForeground(catchUp);
  }, [scores, uploads, online]);

  return (
    <UserScoresContext value={scores}>
      <UploadsContext value={uploads}>{children}</UploadsContext>
    </UserScoresContext>
  );
}

/** Undefined for a guest. */
export const useUserScoresModel = (): UserScores | undefined => useContext(UserScoresContext);
export const useUploadsModel = (): Uploads => useRequired(UploadsContext);
