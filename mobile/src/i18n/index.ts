export { currentLanguage, i18n } from './instance';
export { activityText, errorText } from './messages';
export { currentFormat, useFormat } from './use-format';
