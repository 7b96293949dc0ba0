export { Illustration } from './illustration';
export { isIllustrationName, type IllustrationName } from './illustrations';
export { MemberPicture } from './member-picture';
