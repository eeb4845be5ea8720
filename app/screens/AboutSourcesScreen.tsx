import { Fragment, type ReactElement } from 'react';

import { ABOUT_SECTIONS } from '@/components/about/aboutSections';
import { AppIdentity } from '@/components/about/AppIdentity';
import { SourceList } from '@/components/about/SourceList';
import { ScreenContainer } from '@/components/layout/ScreenContainer';
import { StackHeader } from '@/components/layout/StackHeader';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SectionHeader } from '@/components/ui/SectionHeader';

export function AboutSourcesScreen(): ReactElement {
  return (
    <ScreenContainer>
      <StackHeader title="About Sources" />
      <ScreenScrollView screenKind="stack">
        <AppIdentity />
        <SectionHeader title="Where the factors come from" />
        <SourceList />
        {ABOUT_SECTIONS.map(({ title, rows }) => (
          <Fragment key={title}>
            <SectionHeader title={title} />
            <ListGroup>
              {rows.map((row) => (
                <ListRow key={row.title} iconTone="neutral" {...row} />
              ))}
            </ListGroup>
          </Fragment>
        ))}
      </ScreenScrollView>
    </ScreenContainer>
  );
}
