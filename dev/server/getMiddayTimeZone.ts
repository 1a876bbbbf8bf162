/** In this zone it is now between 11:00 and 12:00, so that no test run crosses midnight. */
export function getMiddayTimeZone(): string {
  const hoursBehindUtc = new Date().getUTCHours() - 11;
  return `Etc/GMT${hoursBehindUtc < 0 ? "" : "+"}${hoursBehindUtc}`;
}
