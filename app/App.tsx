import type { ReactElement } from 'react';

import type { AppServices } from '@/services/appServices';

import { AppProviders } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';

export function App({ services }: { services: AppServices }): ReactElement {
  return (
    <AppProviders services={services}>
      <RootNavigator />
    </AppProviders>
  );
}
