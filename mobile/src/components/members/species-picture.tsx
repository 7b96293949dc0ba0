import type { SpeciesProfile } from '@household-care/core/catalog';
import { MemberPicture } from '@/components/art';

interface SpeciesPictureProps {
  species: Pick<SpeciesProfile, 'kind'> & Partial<Pick<SpeciesProfile, 'illustration'>>;
  size: number;
  label?: string;
}

export const SpeciesPicture = ({ species: { kind, illustration }, ...picture }: SpeciesPictureProps) => (
  <MemberPicture member={{ identity: { kind, illustration: illustration ?? null } }} {...picture} />
);
