export { usePhotoCapture } from './use-photo-capture';
