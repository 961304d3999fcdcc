export function LanguageSheet(_props: { onClose(): void }) {
  return null;
}
