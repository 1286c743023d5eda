import type { ReactElement } from 'react';
import { Icon } from '../kit/Icon';
import type { IconName } from '../kit/Icon';
import { ListRow } from '../kit/ListRow';
import type { ListRowProps } from '../kit/ListRow';
import { Badge } from './Badge';

interface MenuRowProps extends ListRowProps {
  icon: IconName;
  /** Marks the row that the organiser should open next. Its subtitle must say why. */
  isHighlighted?: boolean;
}

export function MenuRow({ icon, isHighlighted = false, ...rowProps }: MenuRowProps): ReactElement {
  const badge = (
    <Badge isHighlighted={isHighlighted}>
      <Icon name={icon} size={22} color={isHighlighted ? 'night' : 'gold'} />
    </Badge>
  );
  return <ListRow leading={badge} {...rowProps} />;
}
