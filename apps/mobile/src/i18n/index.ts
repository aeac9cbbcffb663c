export { formatDate, formatDay, formatDayAndTime, formatListTime, formatTimeOfDay } from './dates';
export { i18n } from './instance';
export { formatSingleLine, isolateText } from './isolate-text';
export { describeContent } from './describe-content';
export { describeError, describeTypedHostError } from './describe-error';
