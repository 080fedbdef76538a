import { useState } from 'react';
import { OWN_SCORE } from '../../constants/strings/userScores';
import { MAX_TITLE_LENGTH } from '../../constants/userScoreLimits';
import { oneLine } from '../../lib/text';

const lengthError = (text: string) => (text.length > MAX_TITLE_LENGTH ? OWN_SCORE.tooLong : undefined);

/** A title and composer as they are typed. A missing title is reported once the user has tried to save. */
export function useDetailsDraft(initial: { title: string; composer: string }) {
  const [first] = useState(initial);
  const [typed, setTyped] = useState({ title: first.title, composer: first.composer });
  const [wasTried, setTried] = useState(false);
  const details = { title: oneLine(typed.title), composer: oneLine(typed.composer) };
  const errors = {
    title: wasTried && !details.title ? OWN_SCORE.noTitle : lengthError(details.title),
    composer: lengthError(details.composer),
  };
  return {
    typed,
    errors,
    wasTried,
    isChanged: details.title !== first.title || details.composer !== first.composer,
    type: (changes: Partial<typeof typed>) => setTyped((old) => ({ ...old, ...changes })),
    /** Undefined if they will not do. */
    submit() {
      setTried(true);
      return details.title && !errors.title && !errors.composer ? details : undefined;
    },
  };
}

export type DetailsDraft = ReturnType<typeof useDetailsDraft>;
