export function LearnedCount(_props: { songId: string }) {
  return null;
}
