import type { MemberIdentity } from '@household-care/core/model';
import { pictureIdOf } from '@household-care/core/records';
import { useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { neverChanges, useHouseholds } from '@/stores/households';
import { Illustration } from './illustration';
import { isIllustrationName } from './illustrations';
import { StoredPhoto } from './stored-photo';

const CORNER_SHARE = 0.28;
const LARGEST_CORNER = 24;
const PICTURE_SHARE = 0.86;

interface MemberPictureProps {
  member: { id?: string; identity: Pick<MemberIdentity, 'kind' | 'illustration'> };
  size: number;
  label?: string;
}

export function MemberPicture({ member, size, label }: MemberPictureProps) {
  const { kind, illustration } = member.identity;
  // A housemate's newer app can sync a picture that this one lacks.
  const name = illustration !== null && isIllustrationName(illustration) ? illustration : kind;
  const drawing = <Illustration name={name} size={Math.round(size * PICTURE_SHARE)} label={label} />;
  const replica = useHouseholds(({ active }) => active);
  const photoId = useSyncExternalStore(replica?.subscribe ?? neverChanges, () => {
    const view = replica?.snapshot.view;
    return view && member.id ? pictureIdOf(view, member.id) : undefined;
  });
  return (
    <View
      className="items-center justify-center overflow-hidden bg-well"
      style={{ width: size, height: size, borderRadius: Math.min(size * CORNER_SHARE, LARGEST_CORNER) }}
    >
      {replica && photoId ? (
        <StoredPhoto replica={replica} photoId={photoId} placeholder={drawing} />
      ) : (
        drawing
      )}
    </View>
  );
}
