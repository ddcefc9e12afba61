const DATE_OPTIONS = {month: 'short', day: 'numeric'};

const dateFormatter = createLazyFormatter(DATE_OPTIONS);
const dateWithYearFormatter = createLazyFormatter({
  ...DATE_OPTIONS,
  year: 'numeric',
});
const timeFormatter = createLazyFormatter({hour: 'numeric', minute: '2-digit'});

// Constructing a formatter is slow on Hermes, so each is created once, on first use.
function createLazyFormatter(options) {
  let formatter;
  return {
    format(date) {
      formatter ??= new Intl.DateTimeFormat(undefined, options);
      return formatter.format(date);
    },
  };
}

/** Formats an ISO timestamp as "Jan 10", with the year if it is not that of `now`. */
export function formatDate(timestamp, now = new Date()) {
  const date = new Date(timestamp);
  return date.getFullYear() === now.getFullYear()
    ? dateFormatter.format(date)
    : dateWithYearFormatter.format(date);
}

/** Formats an ISO timestamp as "Today", "Yesterday" or a date, in the local time zone. */
export function formatDay(timestamp, now = new Date()) {
  const day = new Date(timestamp).toDateString();
  const yesterday = new Date(now);
  yesterday.setDate(now.getDate() - 1);

  if (day === now.toDateString()) {
    return 'Today';
  }
  return day === yesterday.toDateString()
    ? 'Yesterday'
    : formatDate(timestamp, now);
}

export function formatTime(timestamp) {
  return timeFormatter.format(new Date(timestamp));
}
