export { MemberHazards } from './member-hazards';
export { UnacknowledgedHazardsCard } from './unacknowledged-hazards-card';
