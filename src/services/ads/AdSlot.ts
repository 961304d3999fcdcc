import type { ComponentType } from 'react';

export interface AdBannerProps {
  /** False unless the user has allowed personalised ads. */
  isPersonalised: boolean;
}

export interface AdSlot {
  Banner: ComponentType<AdBannerProps>;
}
