export function PlayerHost() {
  return null;
}
