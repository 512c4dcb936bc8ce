/** Returns a function that calls `make` the first time, and from then on gives what that gave. */
export function once(make) {
  let made;
  return () => (made ??= make());
}
