export function QuizTab() {
  return null;
}
