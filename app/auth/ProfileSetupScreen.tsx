export function ProfileSetupScreen(_props: { suggestedName: string }) {
  return null;
}
