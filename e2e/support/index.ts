export { expect } from '@playwright/test';
export * from './backend';
export * from './devices';
export * from './fixtures';
export * from './journeys';
export * from './members';
export * from './homes';
