import type { AreaRoutes } from '../navigation/route-types';

export type MembersParams = {
  AddMember: { kind?: 'animal' | 'plant'; speciesId?: string; fromPhoto?: boolean } | undefined;
  EditMember: { memberId: string };
  MemberDetail: { memberId: string; tab?: string };
  SpeciesProfile: { speciesId: string };
};

export const membersRoutes: AreaRoutes<MembersParams> = {};
