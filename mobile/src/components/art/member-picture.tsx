import type { MemberIdentity } from '@household-care/core/model';
import { View } from 'react-native';
import { Illustration } from './illustration';
import { isIllustrationName } from './illustrations';

const CORNER_SHARE = 0.28;
const LARGEST_CORNER = 24;
const PICTURE_SHARE = 0.86;

interface MemberPictureProps {
  member: { identity: Pick<MemberIdentity, 'kind' | 'illustration'> };
  size: number;
  label?: string;
}

export function MemberPicture({ member, size, label }: MemberPictureProps) {
  const { kind, illustration } = member.identity;
  // A housemate's newer app can sync a picture that this one lacks.
  const name = illustration !== null && isIllustrationName(illustration) ? illustration : kind;
  return (
    <View
      className="items-center justify-center bg-well"
      style={{ width: size, height: size, borderRadius: Math.min(size * CORNER_SHARE, LARGEST_CORNER) }}
    >
      <Illustration name={name} size={Math.round(size * PICTURE_SHARE)} label={label} />
    </View>
  );
}
