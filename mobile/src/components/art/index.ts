export { Illustration } from './illustration';
export { isIllustrationName } from './illustrations';
export { MemberPicture } from './member-picture';
