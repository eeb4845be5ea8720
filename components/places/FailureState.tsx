import type { ReactElement, ReactNode } from 'react';

import type { PlaceFailure } from '@/hooks/usePlaceRequest';

import type { FailureTexts } from './failureTexts';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

interface FailureStateProps {
  failure: PlaceFailure;
  texts: FailureTexts;
  /** The next action for a failure that has no Retry. */
  children: ReactNode;
}

export function FailureState({ failure, texts, children }: FailureStateProps): ReactElement {
  const { reason, retryRequest } = failure;
  return (
    <EmptyState {...texts[reason]}>
      {retryRequest ? <Button label="Retry" icon="refresh" onPress={retryRequest} /> : children}
    </EmptyState>
  );
}
