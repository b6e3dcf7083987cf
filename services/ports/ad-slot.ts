import type { ComponentType } from 'react';

export type AdSlotProps = { onOpenPremium: () => void };

/** A non-personalised banner. One that fails to load renders nothing. */
export type AdSlot = ComponentType<AdSlotProps>;
