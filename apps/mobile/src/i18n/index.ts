export { formatDate, formatDay, formatDayAndTime, formatListTime, formatTimeOfDay } from './dates';
export { i18n } from './instance';
export { isolateText } from './isolate-text';
export { describeError, describeTypedHostError } from './describe-error';
