import { type HubContext, previewInvite } from '@household-care/core/hub';
import { BackendError, type InvitePreview } from '@household-care/core/sync';

const CLOSED_STATES = ['used', 'expired', 'revoked', 'unknown'] as const;

export type InviteState = ({ state: 'open' } & InvitePreview) | { state: (typeof CLOSED_STATES)[number] };

export async function inviteStateOf(hub: HubContext, token: string): Promise<InviteState> {
  try {
    return { state: 'open', ...(await previewInvite(hub, token)) };
  } catch (error) {
    const state = CLOSED_STATES.find(
      (each) => error instanceof BackendError && error.code === `invite-${each}`,
    );
    if (!state) throw error;
    return { state };
  }
}
