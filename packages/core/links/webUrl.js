/** Product links come from retailer feeds, so the clients open no other scheme. */
export function isWebUrl(url) {
  return /^https?:\/\/[^\s/]/i.test(url);
}
