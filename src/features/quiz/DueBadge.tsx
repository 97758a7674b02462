export function DueBadge() {
  return null;
}
