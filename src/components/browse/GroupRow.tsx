import { PAGE_SIZE } from '../../constants/catalogue';
import { DISCOVER } from '../../constants/strings/discover';
import { Card } from '../discover/Card';
import { Row } from '../discover/Row';
import { groupKey, GroupLink, groupSubtitle, type Group } from './GroupLink';

interface Props {
  title: string;
  groups: Group[] | undefined;
  /** On a composer's own screen, the sets need not name them. */
  countsOnly?: boolean;
  onSeeAll?(): void;
}

/** A row of composers or sets, if there are any. */
export function GroupRow({ title, groups, countsOnly, onSeeAll }: Props) {
  if (!groups?.length) return null;
  return (
    <Row title={title} items={onSeeAll ? groups.slice(0, PAGE_SIZE) : groups} keyOf={groupKey} onSeeAll={onSeeAll}>
      {(group) => (
        <GroupLink group={group}>
          <Card
            coverUrl={group.coverUrl}
            title={group.name}
            subtitle={countsOnly ? DISCOVER.pieces(group.count) : groupSubtitle(group)}
          />
        </GroupLink>
      )}
    </Row>
  );
}
