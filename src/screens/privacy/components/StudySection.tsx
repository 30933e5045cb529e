export function StudySection() {
  return null;
}
