import type { ScoreSummary } from '../../lib/score/schema';
import { Difficulty } from '../common/Difficulty';
import { ScoreLink } from '../common/ScoreLink';
import { Card } from './Card';

export function ScoreCard({ score, resumes }: { score: ScoreSummary; resumes?: boolean }) {
  return (
    <ScoreLink score={score} to={resumes ? 'Player' : 'Score'}>
      <Card coverUrl={score.coverUrl} title={score.title} subtitle={score.composer} isVip={score.isVip}>
        {!score.own && <Difficulty level={score.difficulty} />}
      </Card>
    </ScoreLink>
  );
}
