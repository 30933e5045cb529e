export function MedicalHelpLink() {
  return null;
}

export function MedicalHelpRow() {
  return null;
}
