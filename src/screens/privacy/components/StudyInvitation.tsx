export function StudyInvitation() {
  return null;
}
