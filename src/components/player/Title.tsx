import { useOpenScore } from '../../context/PlayerProvider';
import { useStatus } from '../../hooks/player/useStatus';
import { TitleButton } from './TitleButton';

interface Props {
  /** From 0 to 1, while the user waits for the piano's sound. */
  soundProgress: number | undefined;
  onFullScreen(): void;
}

/** The open score's title, with what its player is doing. */
export function Title({ soundProgress, onFullScreen }: Props) {
  return <TitleButton score={useOpenScore().score} status={useStatus(soundProgress)} onFullScreen={onFullScreen} />;
}
