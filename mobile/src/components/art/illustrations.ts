import animal from '../../../assets/illustrations/animal.svg';
import plant from '../../../assets/illustrations/plant.svg';

export const illustrations = {
  animal,
  plant,
};

export type IllustrationName = keyof typeof illustrations;

export function isIllustrationName(name: string): name is IllustrationName {
  return Object.hasOwn(illustrations, name);
}
