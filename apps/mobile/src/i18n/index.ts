export { formatDate, formatDay, formatDayAndTime, formatListTime, formatTimeOfDay } from './dates';
export { i18n } from './instance';
export { isolateText } from './isolate-text';
export { describeContent } from './describe-content';
export { describeError, describeTypedHostError } from './describe-error';
