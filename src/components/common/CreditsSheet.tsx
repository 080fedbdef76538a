import { CREDITS } from '../../constants/strings/credits';
import { BottomSheet } from './BottomSheet';
import { Fact } from './Fact';

export function CreditsSheet({ onClose }: { onClose(): void }) {
  return (
    <BottomSheet title={CREDITS.title} onClose={onClose}>
      {CREDITS.entries.map(({ what, who }) => (
        <Fact key={what} label={what} value={who} />
      ))}
    </BottomSheet>
  );
}
