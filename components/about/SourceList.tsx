import type { ReactElement } from 'react';

import { UNIT_SOURCES } from '@/domain/units';
import { useSystemActions } from '@/hooks/useSystemActions';

import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

export function SourceList(): ReactElement {
  const { openWebPage } = useSystemActions();
  return (
    <ListGroup>
      {UNIT_SOURCES.map(({ id, title, description, url }) =>
        url === null ? (
          <ListRow
            key={id}
            icon="book-outline"
            iconTone="neutral"
            title={title}
            subtitle={description}
          />
        ) : (
          <ListRow
            key={id}
            role="link"
            icon="document-text-outline"
            trailingIcon="open-outline"
            title={title}
            subtitle={description}
            onPress={() => openWebPage(url)}
          />
        ),
      )}
    </ListGroup>
  );
}
