import { MEMBERS_MEDIA } from '../../constants/addresses';
import { USER_SCORES_PATH } from '../../constants/userScores';

const isPrivate = (path: string) => path.startsWith(`${USER_SCORES_PATH}/`);

export const needsToken = (path: string) => path.startsWith(MEMBERS_MEDIA) || isPrivate(path);

/** A copy in the image library's disk cache would outlive a user's own score, and a download that was deleted. */
export const mayBeCached = (path: string) => !isPrivate(path) && !path.startsWith('file:');
